import * as v from 'valibot';

import { AD_TIMEOUT_MS } from '../../types/ad';
import type { Ad, AdBanner } from '../../types/ad';

const MAX_RESPONSE_BYTES = 16_000;
const MAX_TITLE_LENGTH = 60;
const MAX_TEXT_LENGTH = 140;

const sponsorSchema = v.object({
  title: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_TITLE_LENGTH)),
  text: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH)),
  url: v.pipe(v.string(), v.startsWith('https://'), v.url()),
});

type Fetch = (url: string, init: RequestInit) => Promise<Response>;

type AdBannerOptions = {
  /** The sponsor file. When undefined or empty, the ad is the bundled Pro banner. */
  adUrl: string | undefined;
  /** Must stream the response body, as `expo/fetch` does and React Native's own fetch does not. */
  fetch: Fetch;
};

/** Counts the bytes received, because Content-Length can be absent or give the compressed size. */
async function readLimitedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  while (true) {
    const chunk = await reader.read();
    if (chunk.done) return text + decoder.decode();
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(
        `byteCount (${byteCount}) exceeds MAX_RESPONSE_BYTES (${MAX_RESPONSE_BYTES})`,
      );
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
}

async function fetchSponsorAd(
  fetch: Fetch,
  adUrl: string,
  signal: AbortSignal,
): Promise<Ad | null> {
  // A cookie, a redirect target and a cached ETag could each identify the device.
  const response = await fetch(adUrl, {
    credentials: 'omit',
    redirect: 'error',
    headers: { 'Cache-Control': 'no-cache, no-store' },
    signal,
  });
  if (!response.ok || response.body === null) return null;

  const content: unknown = JSON.parse(await readLimitedText(response.body));
  return { kind: 'sponsor', ...v.parse(sponsorSchema, content) };
}

export function createAdBanner({ adUrl, fetch }: AdBannerOptions): AdBanner {
  return {
    async loadAd(signal) {
      if (signal.aborted) return null;
      if (!adUrl) return { kind: 'pro' };

      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), AD_TIMEOUT_MS);
      try {
        return await fetchSponsorAd(fetch, adUrl, AbortSignal.any([signal, controller.signal]));
      } catch {
        return null;
      } finally {
        clearTimeout(timeout);
        // Ends the download of a body that was not read to its end.
        controller.abort();
      }
    },
  };
}
