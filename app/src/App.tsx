import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import regular from '../assets/fonts/documents/Inter_400Regular.ttf';
import semibold from '../assets/fonts/documents/Inter_600SemiBold.ttf';
import heavy from '../assets/fonts/documents/Inter_800ExtraBold.ttf';
import { CrashGuard } from '@/components/ui/CrashGuard';
import { PromptHost } from '@/components/ui/PromptHost';
import { fonts, palette } from '@/constants/theme';
import { SessionProvider } from '@/context/SessionProvider';
import { useIsWide } from '@/hooks/useIsWide';
import { AppScreens } from '@/navigation/AppScreens';
import { AboveKeyboard } from '@/platform/AboveKeyboard';

const FONT_FILES = { [fonts.regular]: regular, [fonts.semibold]: semibold, [fonts.heavy]: heavy, ...Ionicons.font };

/** On a phone, whatever stands at the bottom keeps clear of the home bar itself. A wide screen has several columns there. */
function SafeWindow({ children }: { children: ReactNode }): ReactElement {
  const bottom = useIsWide() ? 'additive' : 'off';
  return (
    <SafeAreaView edges={{ top: 'additive', left: 'additive', right: 'additive', bottom }} style={styles.window}>
      {children}
    </SafeAreaView>
  );
}

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser redraws text when its font arrives. A phone does not.
  const canDraw = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <AboveKeyboard>
        <SafeWindow>
          <CrashGuard>
            <SessionProvider>{canDraw && <AppScreens />}</SessionProvider>
          </CrashGuard>
        </SafeWindow>
      </AboveKeyboard>
      <PromptHost />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, backgroundColor: palette.card } });
