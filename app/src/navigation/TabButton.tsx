import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { TabRoutes } from '@/constants/routes';
import { palette, sizes } from '@/constants/theme';

export type TabName = keyof TabRoutes;

/** These share the pill. More stands apart. */
export const PILL_TABS: readonly TabName[] = ['Home', 'Catalogue', 'Scan', 'Quotations'];

const ICONS: Record<TabName, readonly [idle: IconName, active: IconName]> = {
  Home: ['home-outline', 'home'],
  Catalogue: ['grid-outline', 'grid'],
  Scan: ['scan-outline', 'scan'],
  Quotations: ['document-text-outline', 'document-text'],
  More: ['menu-outline', 'menu'],
};

export interface TabsProps {
  current: string | undefined;
  onOpen: (tab: TabName) => void;
}

export function TabButton({
  tab,
  current,
  onOpen,
  style,
}: TabsProps & { tab: TabName; style?: StyleProp<ViewStyle> }): ReactElement {
  const active = tab === current;
  const color = active ? palette.barActive : palette.barIdle;
  return (
    <Tappable role="tab" aria-selected={active} onPress={() => onOpen(tab)} style={[styles.tab, style]}>
      <Icon name={ICONS[tab][active ? 1 : 0]} size={22} color={color} />
      <Txt variant="meta" color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
        {tab}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: { height: sizes.tabBar, minWidth: sizes.target, alignItems: 'center', justifyContent: 'center', gap: 1 },
  name: { letterSpacing: -0.3 },
});
