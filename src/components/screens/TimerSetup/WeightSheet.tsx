import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { MAX_WEIGHT_G, MIN_WEIGHT_G } from '../../../types/egg';
import { parseWeightInput } from '../../../utils/parseWeightInput';
import { TextInputSheet } from '../../ui/TextInputSheet';

type WeightSheetProps = { initialWeightG: number; onSave(weightG: number): void; onClose(): void };

export function WeightSheet({ initialWeightG, onSave, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatters();
  const range = { min: formatNumber(MIN_WEIGHT_G), max: formatWeight(MAX_WEIGHT_G) };

  function submitWeight(text: string): string | null {
    const result = parseWeightInput(text);
    if (result.error) return t(`weight.error.${result.error}`, range);
    onSave(result.weightG);
    return null;
  }

  return (
    <TextInputSheet
      title={t('weight.title')}
      label={t('weight.label')}
      hint={t('weight.hint', range)}
      initialText={formatNumber(initialWeightG)}
      inputMode="decimal"
      submitLabel={t('weight.submit')}
      onSubmit={submitWeight}
      onClose={onClose}
    />
  );
}
