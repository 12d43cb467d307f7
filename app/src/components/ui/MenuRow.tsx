import type { ReactElement } from 'react';
import { space, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { HStack, VStack } from './Stacks';
import { Txt } from './Txt';

interface MenuRowProps {
  title: string;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export function MenuRow({ title, hint, icon, tone, onPress }: MenuRowProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <HStack gap={space.md}>
        <IconTile name={icon} tone={tone} />
        <VStack grow gap={0}>
          <Txt variant="amount">{title}</Txt>
          {hint !== undefined && <Txt variant="meta">{hint}</Txt>}
        </VStack>
        <Icon name="chevron-forward" size={18} />
      </HStack>
    </Card>
  );
}
