import { useState } from 'react';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { altitudeSaved, selectAltitude } from '../../../libs/store/slices/altitudeSlice';
import { selectSettings, settingsChanged } from '../../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import type { AltitudeReading } from '../../../types/altitude';
import type { AltitudeUnit } from '../../../types/settings';
import { parseAltitudeInput } from '../../../utils/parseAltitudeInput';
import type { AltitudeInputResult } from '../../../utils/parseAltitudeInput';

export type AltitudeForm = {
  text: string;
  input: AltitudeInputResult;
  /** False while the text could still become valid by typing on. */
  shouldShowError: boolean;
  hasUnsavedInput: boolean;
  isSaved: boolean;
  /** Takes typed text, or a reading from GPS or city search. */
  setDraft(draft: string | AltitudeReading): void;
  /** Converts a reading. Typed text keeps its digits and takes the new unit. */
  setUnit(unit: AltitudeUnit): void;
  saveAltitude(): void;
};

export function useAltitudeForm(): AltitudeForm {
  const dispatch = useAppDispatch();
  const { formatAltitudeValue } = useFormatters();
  const storedAltitude = useAppSelector(selectAltitude);
  const initialDraft = storedAltitude && storedAltitude.source !== 'default' ? storedAltitude : '';
  const [draft, setDraft] = useState<string | AltitudeReading>(initialDraft);
  const [unit, setUnit] = useState(useAppSelector(selectSettings).altitudeUnit);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');

  const isTyped = typeof draft === 'string';
  const input: AltitudeInputResult = isTyped
    ? parseAltitudeInput(draft, unit)
    : { error: null, unit, altitudeM: draft.altitudeM };

  function saveAltitude(): void {
    if (input.error) {
      setStatus('rejected');
      return;
    }
    const reading: AltitudeReading = isTyped
      ? { altitudeM: input.altitudeM, source: 'manual', accuracyM: null }
      : draft;
    dispatch(altitudeSaved({ reading, nowMs: Date.now() }));
    dispatch(settingsChanged({ altitudeUnit: input.unit }));
    setStatus('saved');
  }

  return {
    text: isTyped ? draft : formatAltitudeValue(draft.altitudeM, unit),
    input,
    shouldShowError: status === 'rejected' || input.error === 'outOfRange',
    hasUnsavedInput: status !== 'saved' && draft !== initialDraft && draft !== '',
    isSaved: status === 'saved',
    setDraft(newDraft) {
      setDraft(newDraft);
      setStatus('editing');
    },
    setUnit,
    saveAltitude,
  };
}
