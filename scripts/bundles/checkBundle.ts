import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

export const MAX_BYTECODE_BYTES = 3_700_000;

/** Source maps list paths from the project root, such as `/dev/index.ts`. */
const DEVELOPMENT_SOURCE_PATTERN = /^[\\/]?(dev|test|e2e)[\\/]/;
const PRODUCTION_ENTRY_PATTERN = /^[\\/]?index\.ts$/;

const metadataSchema = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

type BundleReport = { byteCount: number | null; errors: string[] };

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findBytecodePath(exportDirectory: string, platform: string): string | null {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  if (!existsSync(metadataPath)) {
    return null;
  }
  const bundle = v.parse(metadataSchema, readJson(metadataPath)).fileMetadata[platform]?.bundle;
  if (!bundle?.endsWith('.hbc')) {
    return null;
  }
  const bytecodePath = path.join(exportDirectory, bundle);
  return existsSync(bytecodePath) ? bytecodePath : null;
}

function checkSourceMap(sourceMapPath: string): string[] {
  if (!existsSync(sourceMapPath)) {
    return ['the source map is missing'];
  }
  const { sources } = v.parse(sourceMapSchema, readJson(sourceMapPath));
  // Paths in another format would match no pattern, and every bundle would pass.
  if (!sources.some((source) => PRODUCTION_ENTRY_PATTERN.test(source))) {
    return ['the source map does not list /index.ts'];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
}

/** Checks the output of `expo export` for one platform. */
export function checkBundle(exportDirectory: string, platform: string): BundleReport {
  const bytecodePath = findBytecodePath(exportDirectory, platform);
  if (bytecodePath === null) {
    return { byteCount: null, errors: ['the bytecode is missing; run `npm run export:native`'] };
  }
  const byteCount = statSync(bytecodePath).size;
  const errors = checkSourceMap(`${bytecodePath}.map`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    errors.push(`the bytecode (${byteCount} bytes) exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  return { byteCount, errors };
}
