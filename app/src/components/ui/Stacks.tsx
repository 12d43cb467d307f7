import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { palette, space } from '@/constants/theme';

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
  return <View {...rest} style={[layout, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function HStack({ gap = space.sm, align = 'center', style, ...rest }: StackProps): ReactElement {
  return <VStack {...rest} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

export function Hairline(): ReactElement {
  return <View style={{ height: 1, backgroundColor: palette.hairline }} />;
}
