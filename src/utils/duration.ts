type DurationParts = { hours: number; minutes: number; seconds: number };

export function splitDuration(totalSeconds: number): DurationParts {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** `07:35`, or `1:07:35` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const text = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}

/** `1 min 50 s`. The unit symbols are the same in every supported language. */
export function formatDurationWithUnits(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const parts: string[] = [];
  if (hours > 0) parts.push(`${hours}\u00A0h`);
  if (minutes > 0) parts.push(`${minutes}\u00A0min`);
  if (seconds > 0 || parts.length === 0) parts.push(`${seconds}\u00A0s`);
  return parts.join(' ');
}
