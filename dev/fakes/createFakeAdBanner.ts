import type { Ad, AdBanner } from '../../src/types/ad';

export type FakeAdBanner = AdBanner & { requestCount: number };

export function createFakeAdBanner(ad: Ad | null = { kind: 'pro' }): FakeAdBanner {
  const banner: FakeAdBanner = {
    requestCount: 0,
    async loadAd() {
      banner.requestCount += 1;
      return ad;
    },
  };
  return banner;
}
