import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createI18n } from '../../libs/i18n/createI18n';
import type { Services } from '../../types/services';
import { ThemeProvider } from '../ThemeProvider';
import { EmptyState } from '../ui/EmptyState';

type LaunchFailureScreenProps = {
  failure: 'readFailed' | 'newerVersion' | 'unexpectedError';
  services: Services;
  onRelaunch(): void;
};

/** Renders without the store, so it follows the device's theme and language. */
export function LaunchFailureScreen({
  failure,
  services,
  onRelaunch,
}: LaunchFailureScreenProps): ReactElement {
  const [{ t }] = useState(() => createI18n(services.getDeviceLocale().language));
  useEffect(() => services.systemUi.hideSplashScreen(), [services]);

  return (
    <ThemeProvider theme="system" systemUi={services.systemUi}>
      <SafeAreaView edges={['top']} style={styles.screen}>
        <EmptyState
          icon={failure === 'newerVersion' ? RefreshCw : TriangleAlert}
          title={t(`launch.${failure}.title`)}
          message={t(`launch.${failure}.message`)}
          action={
            failure === 'newerVersion'
              ? undefined
              : { label: t(`launch.${failure}.action`), onPress: onRelaunch }
          }
        />
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
