import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, shadows, space } from '@/constants/theme';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it may hold no other control. */
  onPress?: () => void;
  label?: string;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, gap = space.md, style }: CardProps): ReactElement {
  const look = [styles.card, { gap }, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: space.md,
    boxShadow: shadows.card,
  },
});
