import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, shadows, space } from '@/constants/theme';
import { PILL_TABS, TabButton, type TabsProps } from './TabButton';

/** The pill, stood on end for a wide screen. It stays beside inner screens too. */
export function SideRail(tabs: TabsProps): ReactElement {
  return (
    <View role="navigation" style={styles.ground}>
      <View role="tablist" style={styles.rail}>
        <View style={[styles.black, styles.pill]}>
          {PILL_TABS.map((tab) => (
            <TabButton key={tab} tab={tab} {...tabs} />
          ))}
        </View>
        <TabButton tab="More" {...tabs} style={styles.black} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { padding: 10, backgroundColor: palette.card, borderRightWidth: 1, borderRightColor: palette.hairline },
  rail: { width: 80, gap: 10 },
  black: { backgroundColor: palette.bar, borderRadius: 26, boxShadow: shadows.card },
  pill: { paddingVertical: space.md, gap: space.xs },
});
