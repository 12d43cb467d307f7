import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, shadows, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsWide } from '@/hooks/useIsWide';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { PILL_TABS, TabButton, type TabsProps } from './TabButton';

const SMALL_PHONE = 360;

export function PillBar(tabs: TabsProps): ReactElement | null {
  const paddingBottom = Math.max(useBottomInset(), 10);
  const small = useWindowDimensions().width < SMALL_PHONE;
  const wide = useIsWide();
  if (useKeyboardShown() || wide) return null;
  return (
    <View role="navigation" style={[styles.ground, { paddingBottom }]}>
      <View role="tablist" style={[styles.bar, small && styles.smallBar]}>
        <View style={[styles.black, styles.pill]}>
          {PILL_TABS.map((tab) => (
            <TabButton key={tab} tab={tab} {...tabs} style={styles.tab} />
          ))}
        </View>
        <TabButton tab="More" {...tabs} style={[styles.black, { width: small ? 56 : 68 }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { paddingTop: space.xs, backgroundColor: palette.page },
  bar: { width: '100%', maxWidth: 520, alignSelf: 'center', flexDirection: 'row', gap: 10, paddingHorizontal: 14 },
  smallBar: { gap: 6, paddingHorizontal: 6 },
  black: { backgroundColor: palette.bar, borderRadius: radii.round, boxShadow: shadows.floating },
  pill: { flex: 1, flexDirection: 'row', paddingLeft: 6, paddingRight: 10 },
  tab: { flexGrow: 1 },
});
