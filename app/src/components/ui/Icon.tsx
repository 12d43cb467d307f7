import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, tones, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = palette.inkMuted,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

/** An icon on a pastel square or circle. */
export function IconTile({ name, tone = 'accent', round }: { name: IconName; tone?: Tone; round?: boolean }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill, borderRadius: round ? radii.round : radii.button }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' } });
