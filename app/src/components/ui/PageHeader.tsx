import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, sizes, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Txt } from './Txt';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An inner screen has a back square, and a title in capitals with its first word in the accent. */
  onBack?: () => void;
  /** One icon button, at the right. */
  action?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, action }: HeaderProps): ReactElement {
  const [first, ...rest] = title.split(' ');
  return (
    <View style={styles.header}>
      <View style={styles.corner}>{onBack && <IconButton icon="arrow-back" label="Back" tone="grey" onPress={onBack} />}</View>
      <View style={styles.middle}>
        <Txt variant="title" role="heading" aria-level={1} align="center" numberOfLines={1} style={styles.title}>
          {onBack ? (
            <Txt variant="title" color={palette.accent} style={styles.title}>
              {first}
            </Txt>
          ) : (
            first
          )}
          {rest.length > 0 && ` ${rest.join(' ')}`}
        </Txt>
        {subtitle !== undefined && (
          <Txt variant="meta" align="center" numberOfLines={1}>
            {subtitle}
          </Txt>
        )}
      </View>
      <View style={styles.corner}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  corner: { minWidth: sizes.target, flexDirection: 'row' },
  middle: { flex: 1, minWidth: 0 },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
