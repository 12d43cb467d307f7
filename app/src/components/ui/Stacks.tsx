import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { palette, space } from '@/constants/theme';
import { sharedStyle } from './sharedStyle';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function VStack({ gap = space.md, align, justify, wrap, grow, style, ...rest }: StackProps): ReactElement {
  const layout: ViewStyle = { gap, alignItems: align, justifyContent: justify, flexWrap: wrap ? 'wrap' : undefined };
  return <View {...rest} style={[sharedStyle(`stack ${gap} ${align} ${justify} ${wrap}`, layout), grow && styles.grow, style]} />;
}

export function HStack({ gap = space.sm, align = 'center', style, ...rest }: StackProps): ReactElement {
  return <VStack {...rest} gap={gap} align={align} style={[styles.row, style]} />;
}

/** Its children stand at the two ends of a row, and under one another when they do not fit. */
export function Spread({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.spread, style]} />;
}

export function Hairline(): ReactElement {
  return <View style={styles.hairline} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  grow: { flex: 1, minWidth: 0 },
  hairline: { height: 1, backgroundColor: palette.hairline },
});
