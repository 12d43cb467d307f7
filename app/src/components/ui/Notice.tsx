import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stacks';
import { Txt } from './Txt';

interface NoticeProps {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'red', icon, children }: NoticeProps): ReactElement | null {
  if (!message) return null;
  return (
    <VStack gap={space.sm} style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <HStack align="flex-start">
        <Icon name={icon ?? (tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline')} color={tones[tone].text} />
        <Txt grow role={tone === 'red' ? 'alert' : undefined} color={tones[tone].text}>
          {message}
        </Txt>
      </HStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radii.button } });
