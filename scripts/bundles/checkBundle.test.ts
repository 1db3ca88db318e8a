import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundle } from './checkBundle';

const MISSING_BYTECODE_ERROR = 'the bytecode is missing; run `npm run export:native`';

let exportDirectory: string;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'yolkpeak-export-'));
});

afterEach(() => {
  rmSync(exportDirectory, { recursive: true });
});

function writeIosExport({ bundle = 'index.hbc', byteCount = 100, sources = ['/index.ts'] } = {}) {
  const metadata = { fileMetadata: { ios: { bundle } } };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify(metadata));
  writeFileSync(path.join(exportDirectory, bundle), Buffer.alloc(byteCount));
  writeFileSync(path.join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
}

test('accepts bytecode of exactly 3.7 MB', () => {
  writeIosExport({ byteCount: 3_700_000 });

  expect(checkBundle(exportDirectory, 'ios')).toEqual({ byteCount: 3_700_000, errors: [] });
});

test('rejects bytecode over 3.7 MB', () => {
  writeIosExport({ byteCount: 3_700_001 });

  expect(checkBundle(exportDirectory, 'ios').errors).toEqual([
    'the bytecode (3700001 bytes) exceeds 3700000 bytes',
  ]);
});

test.each(['/dev/index.ts', '/test/fakes/storage.ts', '/e2e/cook.ts', '/dev\\index.ts'])(
  'rejects a bundle that contains %s',
  (source) => {
    writeIosExport({ sources: ['/index.ts', source] });

    expect(checkBundle(exportDirectory, 'ios').errors).toEqual([`the bundle contains ${source}`]);
  },
);

test.each(['/node_modules/library/dev/index.js', '/device.ts'])(
  'accepts a bundle that contains %s',
  (source) => {
    writeIosExport({ sources: ['/index.ts', source] });

    expect(checkBundle(exportDirectory, 'ios').errors).toEqual([]);
  },
);

test('rejects a source map whose paths do not start at the project root', () => {
  writeIosExport({ sources: ['/yolkpeak/index.ts', '/yolkpeak/dev/index.ts'] });

  expect(checkBundle(exportDirectory, 'ios').errors).toEqual([
    'the source map does not list /index.ts',
  ]);
});

test.each([
  ['metadata.json', MISSING_BYTECODE_ERROR],
  ['index.hbc', MISSING_BYTECODE_ERROR],
  ['index.hbc.map', 'the source map is missing'],
])('rejects an export without %s', (fileName, expectedError) => {
  writeIosExport();
  rmSync(path.join(exportDirectory, fileName));

  expect(checkBundle(exportDirectory, 'ios').errors).toEqual([expectedError]);
});

test('rejects a platform that was not exported', () => {
  writeIosExport();

  expect(checkBundle(exportDirectory, 'android').errors).toEqual([MISSING_BYTECODE_ERROR]);
});

test('rejects a bundle that was not compiled to bytecode', () => {
  writeIosExport({ bundle: 'index.js' });

  expect(checkBundle(exportDirectory, 'ios').errors).toEqual([MISSING_BYTECODE_ERROR]);
});
