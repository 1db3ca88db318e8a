import House from 'lucide-react-native/icons/house';
import Scale from 'lucide-react-native/icons/scale';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeightSheet } from './WeightSheet';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { selectedEggChanged, selectSelectedSpec } from '../../../libs/store/slices/eggSetupSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { SPACING } from '../../../libs/theme/layout';
import { EGG_SIZES, START_TEMPERATURES } from '../../../types/egg';
import type { EggSize } from '../../../types/egg';
import { getWeightG, NOMINAL_WEIGHTS_G } from '../../../utils/cookTime';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { Segment } from '../../ui/SegmentedControl';

const START_TEMPERATURE_ICONS = { fridge: Snowflake, room: House };

type SizeOption = EggSize | 'exactWeight';

/** The size and start temperature of the selected egg. */
export const EggOptions = memo(function EggOptions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatWeight } = useFormatters();
  const spec = useAppSelector(selectSelectedSpec);
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);

  const exactWeight = spec.weightG === null ? null : formatWeight(spec.weightG);
  const sizeSegments: Segment<SizeOption>[] = [
    ...EGG_SIZES.map((size) => {
      const weight = formatWeight(NOMINAL_WEIGHTS_G[size]);
      return { value: size, label: size, detail: weight, accessibilityLabel: `${size}, ${weight}` };
    }),
    {
      value: 'exactWeight',
      icon: Scale,
      detail: exactWeight ?? t('weight.segment'),
      accessibilityLabel: exactWeight ? `${t('weight.title')}, ${exactWeight}` : t('weight.title'),
    },
  ];

  function selectSize(option: SizeOption): void {
    if (option === 'exactWeight') setIsWeightSheetOpen(true);
    else dispatch(selectedEggChanged({ size: option, weightG: null }));
  }

  return (
    <>
      <SegmentedControl
        label={t('setup.size')}
        segments={sizeSegments}
        value={exactWeight ? 'exactWeight' : spec.size}
        onSelect={selectSize}
      />
      <SegmentedControl
        label={t('setup.startTemperature')}
        segments={START_TEMPERATURES.map((value) => ({
          value,
          label: t(`egg.startTemperature.${value}`),
          icon: START_TEMPERATURE_ICONS[value],
        }))}
        value={spec.startTemperature}
        onSelect={(startTemperature) => dispatch(selectedEggChanged({ startTemperature }))}
        style={styles.startTemperature}
      />
      {isWeightSheetOpen && (
        <WeightSheet
          initialWeightG={getWeightG(spec)}
          onSave={(weightG) => dispatch(selectedEggChanged({ weightG }))}
          onClose={() => setIsWeightSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  startTemperature: { marginTop: SPACING.sm },
});
