import { useEffect } from 'react';

import type { AlarmSound } from '../../types/sound';
import { previewSoundChanged, selectPreviewSound } from '../store/slices/alarmsSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';

const PREVIEW_DURATION_MS = 5000;

type SoundPreview = { previewSound: AlarmSound | null; togglePreview(sound: AlarmSound): void };

/** The store plays the preview, so that ending one can never silence an alarm. */
export function useSoundPreview(): SoundPreview {
  const dispatch = useAppDispatch();
  const previewSound = useAppSelector(selectPreviewSound);

  useEffect(() => {
    if (previewSound === null) return;
    const timeout = setTimeout(() => dispatch(previewSoundChanged(null)), PREVIEW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, previewSound]);

  useEffect(
    () => () => {
      dispatch(previewSoundChanged(null));
    },
    [dispatch],
  );

  return {
    previewSound,
    togglePreview: (sound) => dispatch(previewSoundChanged(sound === previewSound ? null : sound)),
  };
}
