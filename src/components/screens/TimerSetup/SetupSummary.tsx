import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CookInProgressBar } from './CookInProgressBar';
import { CookTimeCaption } from './CookTimeCaption';
import { SetupHeader } from './SetupHeader';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { useSeason } from '../../../libs/hooks/useSeason';
import { selectCookInProgress } from '../../../libs/store/slices/cookSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import { BACKDROP_SCENE_OPACITY } from '../../../libs/theme/scenes';
import { useTheme } from '../../../libs/theme/ThemeContext';
import type { CookConditions, EggPlan } from '../../../types/egg';
import { DurationText } from '../../cook/DurationText';
import { getEggScale } from '../../illustrations/eggArtwork';
import { EggCrossSection } from '../../illustrations/EggCrossSection';
import { MountainScene } from '../../illustrations/MountainScene';
import { Sky } from '../../illustrations/Sky';
import { FittedSquare } from '../../ui/FittedSquare';

type SetupSummaryProps = { plan: EggPlan; conditions: CookConditions };

/** The header, the egg and its time. On a short screen, the egg stands beside the time. */
export function SetupSummary({ plan, conditions }: SetupSummaryProps): ReactElement {
  const { colorScheme } = useTheme();
  const season = useSeason();
  const { isShort } = useScreenSize();
  const cook = useAppSelector(selectCookInProgress);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  function renderEgg(height: number): ReactElement {
    return (
      <EggCrossSection
        height={height}
        yolkTempC={plan.spec.yolkTempC}
        scale={getEggScale(plan.spec)}
      />
    );
  }

  return (
    <>
      <View style={[styles.scene, { paddingTop }]}>
        <Sky season={season} />
        <SetupHeader />
        {cook && <CookInProgressBar cook={cook} />}
        {isShort ? (
          <View style={styles.compactRow}>
            <View
              style={[StyleSheet.absoluteFill, { opacity: BACKDROP_SCENE_OPACITY[colorScheme] }]}
            >
              <MountainScene season={season} />
            </View>
            {renderEgg(92)}
            <View style={styles.compactTime}>
              <DurationText variant="display" seconds={plan.cookSeconds} />
              <CookTimeCaption plan={plan} conditions={conditions} />
            </View>
          </View>
        ) : (
          <View style={styles.scene}>
            <MountainScene season={season} />
            <FittedSquare align="flex-end" minSize={88} maxSize={288}>
              {renderEgg}
            </FittedSquare>
          </View>
        )}
      </View>
      {!isShort && (
        <View style={styles.time}>
          <DurationText variant="time" seconds={plan.cookSeconds} />
          <CookTimeCaption plan={plan} conditions={conditions} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  time: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  compactRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 2,
  },
  compactTime: { flexShrink: 1, flexBasis: 200 },
});
