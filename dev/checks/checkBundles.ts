import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const EXPORT_DIRECTORY = 'output/export';
const MAX_ANDROID_BYTES = 10_000_000;
const TEXT_FONT_PREFIX = 'NotoSansJP_';
const platforms = ['ios', 'android'] as const;

type Platform = (typeof platforms)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

type AssetMap = Record<string, { name: string; fileHashes: string[] }>;

function exportBundles() {
  const args = ['expo', 'export', '--output-dir', EXPORT_DIRECTORY];
  args.push('--source-maps', '--dump-assetmap');
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync('npx', args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

const readExportedJson = <Value>(file: string): Value =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));

const getExportedFiles = (platform: Platform) =>
  readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];

/** Returns the path of every bundled module from the repository root, with a leading slash. */
const listSources = (platform: Platform) =>
  readExportedJson<{ sources: string[] }>(`${getExportedFiles(platform).bundle}.map`).sources;

function measureBytesWithoutTextFont(platform: Platform) {
  const fontHashes = Object.values(readExportedJson<AssetMap>('assetmap.json'))
    .filter(({ name }) => name.startsWith(TEXT_FONT_PREFIX))
    .flatMap(({ fileHashes }) => fileHashes);
  const { bundle, assets } = getExportedFiles(platform);
  return [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .filter((file) => !fontHashes.includes(path.basename(file)))
    .reduce((total, file) => total + statSync(path.join(EXPORT_DIRECTORY, file)).size, 0);
}

exportBundles();

for (const platform of platforms) {
  test(`the ${platform} bundle holds the production entry point`, () => {
    assert.ok(listSources(platform).includes('/index.ts'));
  });

  test(`the ${platform} bundle holds no development, test or server code`, () => {
    const forbiddenSource = /^\/(dev|test|server)\/|^\/src\/.*\.test\./;
    const sources = listSources(platform).filter((source) => forbiddenSource.test(source));
    assert.deepEqual(sources, []);
  });
}

test('the android export without the text font is at most 10 MB', (context) => {
  const byteCount = measureBytesWithoutTextFont('android');
  context.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount <= MAX_ANDROID_BYTES, `${byteCount} bytes exceed ${MAX_ANDROID_BYTES}`);
});
