import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';
import { gzipSync } from 'node:zlib';

import { createAdBanner } from './createAdBanner';

// Jest's global is expo/fetch without its native half. Node's own fetch can reach the server.
const nodeFetch: typeof fetch = runInThisContext('fetch');

const SPONSOR = {
  title: 'Sal de montaña',
  text: 'Flaky salt for soft eggs.',
  url: 'https://example.com/salt',
};
const SPONSOR_AD = { kind: 'sponsor', ...SPONSOR };
const SPONSOR_BYTES = Buffer.from(JSON.stringify(SPONSOR));

let server: Server;
let adUrl: string;
let requests: IncomingMessage[];
let sendResponse: (response: ServerResponse) => void;

function loadAd(signal = new AbortController().signal) {
  return createAdBanner({ adUrl, fetch: nodeFetch }).loadAd(signal);
}

function padSponsorBytes(byteCount: number): Buffer {
  return Buffer.concat([SPONSOR_BYTES, Buffer.alloc(byteCount - SPONSOR_BYTES.length, ' ')]);
}

beforeEach(async () => {
  requests = [];
  sendResponse = (response) => response.end(SPONSOR_BYTES);
  server = createServer((request, response) => {
    requests.push(request);
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  adUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/sponsor.json`;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

describe('content', () => {
  it('loads the sponsor message', async () => {
    expect(await loadAd()).toEqual(SPONSOR_AD);
  });

  it.each([undefined, ''])(
    'returns the Pro banner without a request when adUrl is %p',
    async (missingUrl) => {
      const fetch = jest.fn();
      const adBanner = createAdBanner({ adUrl: missingUrl, fetch });
      expect(await adBanner.loadAd(new AbortController().signal)).toEqual({ kind: 'pro' });
      expect(fetch).not.toHaveBeenCalled();
    },
  );

  it('drops unknown fields', async () => {
    sendResponse = (response) =>
      response.end(JSON.stringify({ ...SPONSOR, kind: 'pro', image: 'pixel.gif' }));
    expect(await loadAd()).toEqual(SPONSOR_AD);
  });

  it('decodes a character that is split between two chunks', async () => {
    const splitIndex = SPONSOR_BYTES.indexOf('ñ') + 1;
    jest.useRealTimers();
    sendResponse = (response) => {
      response.write(SPONSOR_BYTES.subarray(0, splitIndex));
      setTimeout(() => response.end(SPONSOR_BYTES.subarray(splitIndex)), 50);
    };
    expect(await loadAd()).toEqual(SPONSOR_AD);
  });

  it.each(['', '<html></html>', 'null', '[]'])('returns null for the body %p', async (body) => {
    sendResponse = (response) => response.end(body);
    expect(await loadAd()).toBeNull();
  });

  it.each([
    ['a missing title', { title: undefined }],
    ['a blank title', { title: '  ' }],
    ['a title of 61 characters', { title: 'a'.repeat(61) }],
    ['a text of 141 characters', { text: 'a'.repeat(141) }],
    ['a numeric text', { text: 7 }],
    ['an http link', { url: 'http://example.com' }],
    ['a link to another app', { url: 'tel:5550100' }],
    ['a link without a host', { url: 'https://' }],
  ])('returns null for %s', async (_description, fields) => {
    sendResponse = (response) => response.end(JSON.stringify({ ...SPONSOR, ...fields }));
    expect(await loadAd()).toBeNull();
  });
});

describe('size limit', () => {
  it('accepts 16,000 bytes', async () => {
    sendResponse = (response) => response.end(padSponsorBytes(16_000));
    expect(await loadAd()).toEqual(SPONSOR_AD);
  });

  it('returns null for 16,001 bytes', async () => {
    sendResponse = (response) => response.end(padSponsorBytes(16_001));
    expect(await loadAd()).toBeNull();
  });

  it('applies to the decompressed size', async () => {
    sendResponse = (response) =>
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync(padSponsorBytes(16_001)));
    expect(await loadAd()).toBeNull();
  });

  it('closes the connection without waiting for the end of an oversized body', async () => {
    let connectionClosed: Promise<unknown> | undefined;
    sendResponse = (response) => {
      connectionClosed = once(response, 'close');
      response.write(padSponsorBytes(20_000));
    };
    await loadAd();
    await expect(connectionClosed).resolves.toEqual([]);
  });
});

describe('network failures', () => {
  it.each([204, 404, 500])('returns null for status %d', async (statusCode) => {
    sendResponse = (response) => response.writeHead(statusCode).end(SPONSOR_BYTES);
    expect(await loadAd()).toBeNull();
  });

  it('returns null when the connection drops', async () => {
    sendResponse = (response) => response.destroy();
    expect(await loadAd()).toBeNull();
  });

  it.each([
    [2999, SPONSOR_AD],
    [3000, null],
  ])('resolves a response that takes %d ms to %j', async (latencyMs, expectedAd) => {
    sendResponse = (response) => {
      jest.advanceTimersByTime(latencyMs);
      response.end(SPONSOR_BYTES);
    };
    expect(await loadAd()).toEqual(expectedAd);
  });

  it('applies the timeout to a body that stalls after the headers', async () => {
    sendResponse = (response) => response.write('{');
    const fetch = jest.fn(nodeFetch);
    const adPromise = createAdBanner({ adUrl, fetch }).loadAd(new AbortController().signal);
    await fetch.mock.results[0].value;

    await jest.advanceTimersByTimeAsync(3000);
    expect(await adPromise).toBeNull();
  });

  it('returns null when the caller aborts during the request', async () => {
    const controller = new AbortController();
    sendResponse = () => controller.abort();
    expect(await loadAd(controller.signal)).toBeNull();
  });

  it('makes no request when the signal is already aborted', async () => {
    expect(await loadAd(AbortSignal.abort())).toBeNull();
    expect(requests).toHaveLength(0);
  });
});

describe('privacy', () => {
  it('requests the file without a query', async () => {
    await loadAd();
    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['GET /sponsor.json']);
  });

  it('adds only Cache-Control to the default headers, also after a cookie and an ETag were set', async () => {
    sendResponse = (response) =>
      response.writeHead(200, { 'Set-Cookie': 'visitor=42', ETag: '"42"' }).end(SPONSOR_BYTES);
    await nodeFetch(adUrl);
    await loadAd();
    await loadAd();
    expect(requests[2].headers).toEqual({
      ...requests[0].headers,
      'cache-control': 'no-cache, no-store',
    });
  });

  // Node has no cookie store, so the server cannot observe this option.
  it('disables the cookie store of the phone', async () => {
    const fetch = jest.fn(nodeFetch);
    await createAdBanner({ adUrl, fetch }).loadAd(new AbortController().signal);
    expect(fetch).toHaveBeenCalledWith(adUrl, expect.objectContaining({ credentials: 'omit' }));
  });

  it('does not follow a redirect', async () => {
    sendResponse = (response) => response.writeHead(302, { Location: '/other.json' }).end();
    expect(await loadAd()).toBeNull();
    expect(requests).toHaveLength(1);
  });
});
