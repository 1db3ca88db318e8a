import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from './AdSlot';
import { EggEditor } from './EggEditor';
import { SetupActions } from './SetupActions';
import { selectIsProActive } from '../../../libs/store/slices/entitlementSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { Footer } from '../../ui/Footer';

export function TimerSetupScreen(): ReactElement {
  const isProActive = useAppSelector(selectIsProActive);
  return (
    <View style={styles.screen}>
      <EggEditor />
      <Footer>
        <SetupActions />
        {!isProActive && <AdSlot />}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
