export const AD_TIMEOUT_MS = 3000;

/** `pro` is the bundled banner for Yolkpeak Pro. */
export type Ad = { kind: 'sponsor'; title: string; text: string; url: string } | { kind: 'pro' };

export type AdBanner = {
  /** Resolves to null when there is no ad to show or `signal` aborts. Never rejects. */
  loadAd(signal: AbortSignal): Promise<Ad | null>;
};
