import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTES = 7_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|scripts)\/|\.test\.tsx?$/;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function measureBytes({ bundle, assets }: PlatformFiles): number {
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...fileNames].reduce(
    (total, fileName) => total + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

// With source maps, Hermes leaves debug tables out of the bytecode, as in an Android release build.
execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps'], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformFiles> }>(
  'metadata.json',
);

for (const [platform, files] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${files.bundle}.map`);
  const strayFiles = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    reportFailure(`${platform}: the source map lists no src/ file, so it cannot be checked`);
  }
  if (strayFiles.length > 0) {
    reportFailure(`${platform}: the bundle holds non-production files: ${strayFiles.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(measureBytes(files) / 1e6).toFixed(2)} MB`,
  );
}

console.log(`target: android at most ${(MAX_ANDROID_BYTES / 1e6).toFixed(2)} MB`);
if (measureBytes(fileMetadata.android) > MAX_ANDROID_BYTES) {
  reportFailure('android: bytecode plus assets exceeds the target');
}
