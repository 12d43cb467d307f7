import { showMoney } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useRow } from '@/hooks/useRow';
import { useShop } from '@/hooks/useShop';
import { readCopy } from '@/services/editor/readCopy';
import { counted } from '@/services/counted';
import type { WorkingCopy } from '@/services/editor/workingCopy';

export function WorkingCopyCard({ copy }: { copy: WorkingCopy }): ReactElement {
  const { resume } = useOpenEditor();
  const { currency } = useShop();
  const customer = useRow('customers', copy.customerId);
  const number = useRow('quotations', copy.id)?.number;
  const { footer } = readCopy(copy);
  return (
    <Card onPress={() => resume(copy.id)} style={styles.card}>
      <HStack gap={space.md}>
        <IconTile name="create-outline" />
        <VStack grow gap={2}>
          <Txt variant="amount" numberOfLines={1}>
            {customer?.name ?? 'No customer yet'}
          </Txt>
          <Txt variant="meta" numberOfLines={1}>
            {[number, counted(copy.lines.length, 'line'), copy.lines[0]?.nameSnapshot].filter(Boolean).join(' · ')}
          </Txt>
        </VStack>
        <VStack align="flex-end" gap={space.xs}>
          <Badge caps text="Unsaved" tone="amber" />
          {footer && (
            <Txt variant="amount" color={palette.accent}>
              {showMoney(footer.total, currency)}
            </Txt>
          )}
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderStyle: 'dashed', borderColor: palette.accent } });
