import { checkBundle, MAX_BYTECODE_BYTES } from './bundles/checkBundle';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const { byteCount, errors } = checkBundle('dist/native', platform);
  if (byteCount !== null) {
    const limit = formatMegabytes(MAX_BYTECODE_BYTES);
    console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode (limit ${limit})`);
  }
  for (const error of errors) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
