import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HapticsContext } from '../../components/haptics-context';
import { SheetHost } from '../../components/sheet-host';
import { ToastHost } from '../../components/toast-host';
import { useLaunch } from '../../hooks/use-launch';
import { useServices } from '../../hooks/use-services';
import { colors } from '../../theme';
import { fontFiles } from '../../theme/font-files';
import { RecoveryScreen } from './recovery-screen';
import { RootStack } from './root-stack';

void SplashScreen.preventAutoHideAsync();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootLayout(): ReactElement {
  const { haptics } = useServices();
  const { status, retry } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  // A font that fails to load must not hold back a ringing alarm.
  const isReady = status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ThemeProvider value={NAVIGATION_THEME}>
        <HapticsContext value={haptics.play}>
          <SheetHost>
            {isReady && status === 'open' && <RootStack />}
            {isReady && status === 'failed' && <RecoveryScreen cause="database" onRetry={retry} />}
          </SheetHost>
          <ToastHost />
        </HapticsContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
