import type { TFunction } from 'i18next';

import type { CookSession } from '../../types/cook';
import type { EggSpec } from '../../types/egg';
import type { HistoryEntry } from '../../types/history';
import type { Formatters } from '../../utils/createFormatters';
import { getDoneness } from '../../utils/doneness';
import { formatDuration } from '../../utils/duration';

type NumberedEgg = { eggNumber: number; spec: EggSpec };

export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}

/** `Jammy` */
export function formatDoneness(t: TFunction, spec: EggSpec): string {
  return t(`doneness.${getDoneness(spec.yolkTempC)}.name`);
}

/** `Egg 2 · Jammy` */
export function formatEggLabel(t: TFunction, { eggNumber, spec }: NumberedEgg): string {
  return joinDetails(t('egg.numbered', { eggNumber }), formatDoneness(t, spec));
}

/** `Egg 2 · Jammy, Egg 3 · Runny` */
export function formatEggLabels(t: TFunction, eggs: NumberedEgg[]): string {
  return eggs.map((egg) => formatEggLabel(t, egg)).join(', ');
}

/** `L · Fridge`, or `62 g · Fridge` */
export function formatSizeAndStart(t: TFunction, formatters: Formatters, spec: EggSpec): string {
  return joinDetails(
    spec.weightG === null ? spec.size : formatters.formatWeight(spec.weightG),
    t(`egg.startTemperature.${spec.startTemperature}`),
  );
}

/** `L · Fridge · 68.0 °C` */
export function formatEggSpec(t: TFunction, formatters: Formatters, spec: EggSpec): string {
  return joinDetails(
    formatSizeAndStart(t, formatters, spec),
    formatters.formatTemperature(spec.yolkTempC),
  );
}

export function formatReadyMessage(t: TFunction, eggs: NumberedEgg[]): string {
  const [firstEgg] = eggs;
  return firstEgg && eggs.length === 1
    ? t(`doneness.${getDoneness(firstEgg.spec.yolkTempC)}.ready`)
    : t('done.severalReady', { eggCount: eggs.length });
}

export function formatAddInTitle(t: TFunction, eggs: NumberedEgg[]): string {
  return t(eggs.length === 1 ? 'addIn.title' : 'addIn.severalTitle');
}

export function formatCookTitle(t: TFunction, { state, eggs }: CookSession): string {
  if (state === 'paused') return t('cook.paused');
  return eggs.length === 1 ? t('cook.title') : t('cook.severalTitle', { eggCount: eggs.length });
}

/** `Jammy · 07:35` */
export function formatEntryTitle(t: TFunction, entry: HistoryEntry): string {
  return joinDetails(formatDoneness(t, entry.spec), formatDuration(entry.cookSeconds));
}
