import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { FirstSync } from '@/components/sync/FirstSync';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import type { StackRoutes } from '@/constants/routes';
import { palette } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { browserHabits } from '@/platform/browserHabits';
import { declineScreenQuestions } from '@/services/prompts';
import { fetchLaterScreens } from './fetchedLater';
import { linksFor, takeWaitingLink } from './links';
import { ScreenStack } from './ScreenStack';
import { SideRail } from './SideRail';
import { tabOf } from './tabOf';

// On the web this takes the tabs that are not showing out of the keyboard's reach.
enableScreens();

const AFTER_FIRST_DRAW_MS = 100;
const THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.accent, background: palette.page } };

/** `PurchaseOrders` becomes `Purchase orders`. */
function pageTitle(routeName: string = 'Quotations'): string {
  return routeName.replace(/\B[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

export function AppScreens(): ReactElement {
  const { phase } = useSession();
  const inShop = phase === 'inShop';
  const wide = useIsWide();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const links = useMemo(() => linksFor(inShop), [inShop]);
  const [tab, setTab] = useState<string>();
  const screenKey = useRef<string>(undefined);
  const starting = phase === 'starting';

  useEffect(() => {
    // Once the first screen is drawn. If this fails, the screen that needs them tries again and says so.
    const timer = starting ? undefined : setTimeout(() => fetchLaterScreens().catch(() => undefined), AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [starting]);

  useEffect(() => browserHabits.dropStrayTaps(), []);

  if (starting) return <FirstSync />;

  const onArrival = (): void => {
    const linked = inShop && takeWaitingLink();
    if (linked) navigation.resetRoot(linked);
    const screen = navigation.getCurrentRoute();
    if (!screen || screen.key === screenKey.current) return;
    screenKey.current = screen.key;
    declineScreenQuestions();
    browserHabits.keepFocus(screen.key);
    setTab(tabOf(screen.name));
  };
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={links}
      documentTitle={{ formatter: (_options, route) => pageTitle(route?.name) }}
      onReady={onArrival}
      onStateChange={onArrival}
    >
      <View style={styles.window}>
        {inShop && wide && <SideRail current={tab} onOpen={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })} />}
        <View role="main" style={styles.main}>
          {inShop && <OfflineBanner />}
          <ScreenStack />
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: 'row' }, main: { flex: 1, minWidth: 0 } });
