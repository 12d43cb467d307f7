import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, sizes, space, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const KINDS = {
  main: { ink: palette.onAccent, fill: palette.accent, edge: palette.accent },
  outline: { ink: palette.ink, fill: palette.card, edge: palette.fieldEdge },
  tint: { ink: palette.accent, fill: palette.accentTint, edge: palette.accentTint },
  dashed: { ink: palette.accent, fill: palette.accentTint, edge: palette.accent },
  link: { ink: palette.accent, fill: 'transparent', edge: 'transparent' },
  danger: { ink: palette.onAccent, fill: palette.danger, edge: palette.danger },
  dangerOutline: { ink: palette.danger, fill: palette.card, edge: palette.danger },
} as const;

interface ButtonProps {
  title: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Read out in place of the title. */
  label?: string;
  compact?: boolean;
  /** Shares its row with the other growing buttons. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  kind = 'main',
  icon,
  label,
  compact,
  grow,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { ink, fill, edge } = KINDS[kind];
  const small = compact || kind === 'link';
  const look: ViewStyle = { backgroundColor: fill, borderColor: edge, borderStyle: kind === 'dashed' ? 'dashed' : 'solid' };
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[styles.button, look, small && styles.small, grow && styles.grow, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Txt variant={small ? 'body' : 'amount'} color={ink} align="center" style={styles.title}>
        {title}
      </Txt>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `bare` has no square behind it. */
  tone?: keyof typeof tones | 'bare';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'bare', disabled }: IconButtonProps): ReactElement {
  const { text, fill } = tone === 'bare' ? { text: palette.inkMiddle, fill: 'transparent' } : tones[tone];
  return (
    <Tappable label={label} onPress={onPress} disabled={disabled} style={[styles.square, { backgroundColor: fill }]}>
      <Icon name={icon} color={tone === 'grey' ? palette.ink : text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  small: { minHeight: sizes.target },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
  square: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
