import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { AltitudeForm } from './useAltitudeForm';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { SPACING } from '../../../libs/theme/layout';
import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../../../types/altitude';
import { ALTITUDE_UNITS } from '../../../types/settings';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';

/** These are the keyboards that have a minus key. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type AltitudeFieldProps = {
  form: AltitudeForm;
  autoFocus: boolean;
  onChangeText(text: string): void;
};

export function AltitudeField({ form, autoFocus, onChangeText }: AltitudeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatAltitudeValue } = useFormatters();
  const { isShort } = useScreenSize();
  const { unit, error } = form.input;
  const range = {
    min: formatAltitudeValue(MIN_ALTITUDE_M, unit),
    max: formatAltitude(MAX_ALTITUDE_M, unit),
  };
  const errorMessage = error && form.shouldShowError ? t(`altitude.error.${error}`, range) : null;

  return (
    <Card style={styles.card}>
      <TextField
        variant={isShort ? 'headline' : 'display'}
        label={t('altitude.fieldLabel')}
        hint={t('altitude.range', range)}
        error={errorMessage}
        suffix={unit}
        value={form.text}
        onChangeText={onChangeText}
        onSubmitEditing={form.saveAltitude}
        keyboardType={KEYBOARD_TYPE}
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <SegmentedControl
        label={t('settings.altitudeUnit')}
        segments={ALTITUDE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
        value={unit}
        onSelect={form.setUnit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
