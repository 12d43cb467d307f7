import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { VStack } from './Stacks';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next step. */
  action?: { title: string; onPress: () => void };
}

/** Also for offline and failed, each with its own icon and words. */
export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <VStack align="center" gap={space.sm} style={styles.state}>
      <Icon name={icon} size={48} color={palette.accentPale} />
      <Txt variant="amount" align="center">
        {title}
      </Txt>
      {hint !== undefined && (
        <Txt variant="prose" color={palette.inkMuted} align="center" style={styles.hint}>
          {hint}
        </Txt>
      )}
      {action && <Button {...action} compact style={styles.action} />}
    </VStack>
  );
}

export function Loading({ what = 'Loading' }: { what?: string }): ReactElement {
  return (
    <VStack align="center" style={styles.state}>
      <ActivityIndicator aria-label={what} size="large" color={palette.accent} />
      <Txt variant="meta">{what}…</Txt>
    </VStack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 48, paddingHorizontal: space.xl },
  hint: { maxWidth: 340 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
