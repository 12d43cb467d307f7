import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, shadows, sizes } from '@/constants/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={styles.fab}>
      <Icon name="add" size={30} color={palette.onAccent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fab: {
    width: sizes.fab,
    height: sizes.fab,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
    boxShadow: shadows.floating,
  },
});
