import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function runExpo(args: string[], apiBaseUrl?: string) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    // Like Gradle and Xcode, this leaves NODE_ENV for the CLI to set.
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', API_BASE_URL: apiBaseUrl },
  });
}

test('the bundling step of a release build fails without API_BASE_URL', () => {
  const outputPath = join(tmpdir(), 'storypole-release.bundle');
  const options = ['--platform', 'android', '--dev', 'false', '--entry-file', 'index.tsx'];
  expect(runExpo(['export:embed', ...options, '--bundle-output', outputPath])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('API_BASE_URL is not set'),
  });
});

test('the config of a development build needs no API_BASE_URL', () => {
  expect(runExpo(['config', '--json']).status).toBe(0);
});

test('API_BASE_URL must use TLS', () => {
  expect(runExpo(['config'], 'http://api.storypole.test').stderr).toContain('must start with https://');
});

test('API_BASE_URL reaches the app without a trailing slash', () => {
  const { stdout } = runExpo(['config', '--json', '--type', 'public'], 'https://api.storypole.test/');
  expect(JSON.parse(stdout).extra.apiBaseUrl).toBe('https://api.storypole.test');
});
