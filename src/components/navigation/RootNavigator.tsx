import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteParams } from './routes';
import { ScreenStack } from './ScreenStack';
import { useNotificationResponses } from './useNotificationResponses';
import { useRuntime } from '../../libs/RuntimeContext';
import { selectCook, selectCookInProgress } from '../../libs/store/slices/cookSlice';
import { useAppSelector } from '../../libs/store/storeHooks';
import { useTheme } from '../../libs/theme/ThemeContext';
import { CookOverlay } from '../overlays/CookOverlay';
import { NoticeSnackbar } from '../overlays/NoticeSnackbar';

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.textPrimary,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colorScheme, colors],
  );
}

export function RootNavigator(): ReactElement {
  const { store, services } = useRuntime();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const isCookFinished = useAppSelector((state) => selectCook(state)?.state === 'finished');
  const [routeName, setRouteName] = useState<string>();
  const [initialState] = useState(() =>
    selectCookInProgress(store.getState())
      ? { routes: [{ name: 'Home' }, { name: 'ActiveCook' }] }
      : undefined,
  );
  const isReady = routeName !== undefined;
  useNotificationResponses(navigationRef, isReady);

  function updateRouteName(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name);
  }

  function finishLaunch(): void {
    updateRouteName();
    services.systemUi.hideSplashScreen();
  }

  return (
    <>
      {/* A collapsible view would re-parent the native stack whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={isCookFinished} style={styles.screens}>
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          initialState={initialState}
          onReady={finishLaunch}
          onStateChange={updateRouteName}
        >
          <ScreenStack />
        </NavigationContainer>
      </View>
      {!isCookFinished && <NoticeSnackbar />}
      <CookOverlay
        shouldShowAddInAlert={isReady && routeName !== 'ActiveCook'}
        onBackToTimer={() => navigationRef.navigate('Home', undefined, { pop: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
