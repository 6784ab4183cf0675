// `npm run check:bundles`: exports the iOS and Android bundles, and fails if either holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.tsx$/;

function listBundleSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources as string[]);
}

// Hermes's compiler has no Linux build for Arm, and the source maps are the same without it.
const exportArgs = ['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...exportArgs, ...PLATFORMS.flatMap((name) => ['--platform', name])],
  { stdio: 'inherit', env: { API_BASE_URL: 'https://api.storypole.test', ...process.env } },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list index.tsx, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or bench/`);
}
