import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|benchmarks)\//;

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no bytecode`);
  const bundlePath = path.join(directory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BYTECODE_BYTES)
    throw new Error(`${platform} bytecode (${byteCount} bytes) exceeds ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env },
  },
);
PLATFORMS.forEach(checkBundle);
