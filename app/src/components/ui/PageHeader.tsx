import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, sizes, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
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

/** A longer title is set smaller, to fit a phone. */
const LONG_TITLE = 28;
/** The header never scrolls away, so large text may take only a little more room. */
const MOST_SCALE = 1.2;

export function PageHeader({ title, subtitle, onBack, action }: HeaderProps): ReactElement {
  const [first, ...rest] = title.split(' ');
  const long = !useIsWide() && title.length > LONG_TITLE;
  const look = { variant: 'title' as const, maxFontSizeMultiplier: MOST_SCALE, style: [styles.title, long && styles.longTitle] };
  return (
    <View style={styles.header}>
      {onBack ? <IconButton icon="arrow-back" label="Back" tone="grey" onPress={onBack} /> : <View style={styles.emptyCorner} />}
      <View style={styles.middle}>
        <Txt {...look} role="heading" aria-level={1} align="center" numberOfLines={3}>
          {onBack ? (
            <Txt {...look} color={palette.accent}>
              {first}
            </Txt>
          ) : (
            first
          )}
          {rest.length > 0 && ` ${rest.join(' ')}`}
        </Txt>
        {subtitle !== undefined && (
          <Txt variant="meta" align="center" maxFontSizeMultiplier={MOST_SCALE}>
            {subtitle}
          </Txt>
        )}
      </View>
      {action ?? <View style={styles.emptyCorner} />}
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
  // It centres the title, and gives way before the title has to wrap.
  emptyCorner: { width: sizes.target, flexShrink: 10_000 },
  middle: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  longTitle: { fontSize: 13, lineHeight: 17, letterSpacing: 0 },
});
