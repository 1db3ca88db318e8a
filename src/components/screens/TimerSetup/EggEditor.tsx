import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DonenessControl } from './DonenessControl';
import { EggOptions } from './EggOptions';
import { EggTabs } from './EggTabs';
import { SetupSummary } from './SetupSummary';
import { StaleAltitudeBanner } from './StaleAltitudeBanner';
import { selectCookConditions } from '../../../libs/store/selectors/selectCookConditions';
import { selectedEggChanged, selectSelectedSpec } from '../../../libs/store/slices/eggSetupSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import { MAX_YOLK_TEMP_C } from '../../../types/egg';
import { calculateMaxYolkTempC, planEgg } from '../../../utils/cookTime';
import { YolkCapNote } from '../../cook/YolkCapNote';
import { Card } from '../../ui/Card';
import { FOOTER_FADE_HEIGHT } from '../../ui/Footer';

/** The selected egg and its controls. A slider drag stays in local state until release. */
export function EggEditor(): ReactElement {
  const dispatch = useAppDispatch();
  const spec = useAppSelector(selectSelectedSpec);
  const conditions = useAppSelector(selectCookConditions);
  const [draftYolkTempC, setDraftYolkTempC] = useState<number | null>(null);

  const plan = planEgg({ ...spec, yolkTempC: draftYolkTempC ?? spec.yolkTempC }, conditions);
  const maxYolkTempC = calculateMaxYolkTempC(conditions.altitudeM);

  const commitYolkTemp = useCallback(
    (yolkTempC: number) => {
      setDraftYolkTempC(null);
      dispatch(selectedEggChanged({ yolkTempC }));
    },
    [dispatch],
  );

  return (
    <>
      <SetupSummary plan={plan} conditions={conditions} />
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
      >
        <StaleAltitudeBanner />
        {maxYolkTempC < MAX_YOLK_TEMP_C && <YolkCapNote altitudeM={conditions.altitudeM} />}
        <EggTabs selectedPlan={plan} conditions={conditions} />
        <Card style={styles.card}>
          <DonenessControl
            yolkTempC={plan.spec.yolkTempC}
            committedYolkTempC={Math.min(spec.yolkTempC, maxYolkTempC)}
            maxYolkTempC={maxYolkTempC}
            cookSeconds={plan.cookSeconds}
            onDrag={setDraftYolkTempC}
            onCommit={commitYolkTemp}
          />
          <EggOptions />
        </Card>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, flexShrink: 1 },
  controlsContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FOOTER_FADE_HEIGHT,
  },
  card: { padding: SPACING.md, paddingTop: SPACING.xs },
});
