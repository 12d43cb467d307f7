import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { LARGEST_TEXT, palette, typeScale } from '@/constants/theme';
import { sharedStyle } from './sharedStyle';

export interface TxtProps extends TextProps {
  variant?: keyof typeof typeScale;
  /** Defaults to strong ink, or muted for `meta`. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function Txt({ variant = 'body', color, align, grow, style, ...rest }: TxtProps): ReactElement {
  const ink = color ?? (variant === 'meta' ? palette.inkMuted : palette.ink);
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT}
      {...rest}
      style={[
        variants[variant],
        sharedStyle(`text ${ink} ${align}`, { color: ink, textAlign: align }),
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
