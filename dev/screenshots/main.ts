import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { launchChromium } from '../chromium/launchChromium';
import { captureReports } from './captureReports';
import { captureScene, devices } from './captureScene';
import { exportPreview, servePreview } from './previewServer';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = 'output/screenshots';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    device: { type: 'string', default: 'phone' },
    'skip-export': { type: 'boolean', default: false },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const modules = await Promise.all(
    readdirSync(directory).map((name) => import(path.join(directory, name))),
  );
  return modules.flatMap((module: { scenes: Scene[] }) => module.scenes);
}

async function captureScreenshots() {
  process.env.TZ = 'Asia/Tokyo';
  const scenes = (await loadScenes()).filter(({ name }) => new RegExp(options.only).test(name));
  const selectedDevices = Object.entries(devices).filter(
    ([name]) => options.device === 'all' || options.device.split(',').includes(name),
  );
  if (selectedDevices.length === 0)
    throw new Error(`--device must be all or a list of: ${Object.keys(devices).join(', ')}`);
  if (scenes.length > 0 && !options['skip-export']) exportPreview();

  const server = await servePreview();
  const browser = await launchChromium();
  const limit = pLimit(availableParallelism());
  const captures = selectedDevices.flatMap(([deviceName, device]) =>
    scenes.map((scene) =>
      limit(async () => {
        const outputFile = path.join(OUTPUT_DIRECTORY, deviceName, `${scene.name}.png`);
        const faults = await captureScene(browser, server.url, scene, device, outputFile);
        console.log([outputFile, ...faults].join('\n  FAULT '));
        if (faults.length > 0) process.exitCode = 1;
      }),
    ),
  );
  await Promise.all(captures);
  await captureReports(browser, new RegExp(options.only), path.join(OUTPUT_DIRECTORY, 'pdf'));
  await browser.close();
  server.close();
}

void captureScreenshots();
