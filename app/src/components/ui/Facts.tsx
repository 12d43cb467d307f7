import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { HStack, Spread } from './Stacks';
import { Txt } from './Txt';

// Each of these draws nothing when it has nothing to say.

export function IconFact({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <HStack align="flex-start">
      <Icon name={icon} size={18} />
      <Txt grow selectable color={palette.inkMiddle}>
        {text}
      </Txt>
    </HStack>
  );
}

export function LabelledFact({ label, value }: { label: string; value: string | null | undefined }): ReactElement | null {
  if (!value) return null;
  return (
    <Spread>
      <Txt color={palette.inkMuted} style={styles.label}>
        {label}
      </Txt>
      <Txt align="right" style={styles.value}>
        {value}
      </Txt>
    </Spread>
  );
}

export function NoteCard({ text }: { text: string | null | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Card style={styles.note}>
      <Txt variant="prose" selectable color={palette.inkMiddle}>
        {text}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  note: { borderLeftWidth: 4, borderLeftColor: palette.accent },
});
