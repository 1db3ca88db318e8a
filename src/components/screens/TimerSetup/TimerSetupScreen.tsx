import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from './AdSlot';
import { EggEditor } from './EggEditor';
import { SetupActions } from './SetupActions';
import { useBottomPadding } from '../../../libs/hooks/useBottomPadding';
import { selectIsProActive } from '../../../libs/store/slices/entitlementSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';

export function TimerSetupScreen(): ReactElement {
  const paddingBottom = useBottomPadding();
  const isProActive = useAppSelector(selectIsProActive);
  return (
    <View style={styles.screen}>
      <EggEditor />
      <View style={[styles.footer, { paddingBottom }]}>
        <SetupActions />
        {!isProActive && <AdSlot />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
