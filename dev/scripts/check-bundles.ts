// `npm run check:bundles`: exports the iOS and Android bundles, and fails if either holds
// development code or is over the size limit.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.tsx$/;
const MAX_BYTECODE_BYTE_COUNT = 8_000_000;
/** Hermes's compiler has no Linux build for Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function findBundleFile(platform: string, extension: string): string {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file`);
  return join(directory, fileName);
}

function checkSources(platform: string): void {
  const sources: string[] = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8')).sources;
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list index.tsx, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or bench/`);
}

function checkBytecodeSize(platform: string): void {
  const byteCount = statSync(findBundleFile(platform, '.hbc')).size;
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bytecode is ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB of bytecode`);
}

const exportArgs = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (!HAS_HERMES_COMPILER) exportArgs.push('--no-bytecode');
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...exportArgs, ...PLATFORMS.flatMap((name) => ['--platform', name])],
  { stdio: 'inherit', env: { API_BASE_URL: 'https://api.storypole.test', ...process.env } },
);

for (const platform of PLATFORMS) {
  checkSources(platform);
  if (HAS_HERMES_COMPILER) checkBytecodeSize(platform);
  else console.log(`${platform}: bytecode size not checked, since Hermes has no compiler for this machine`);
}
