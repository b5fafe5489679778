import { colors } from '../../src/constants/theme';
import { launchChromium } from '../chromium/launchChromium';
import { colorNotebook, createSvg, monochromeNotebook } from './artwork';

const OUTPUT_DIRECTORY = 'assets/icons';

/** Keeps the artwork inside the circle, 61% of the side, that every Android launcher shows. */
const ADAPTIVE_SCALE = 0.56;

const images = [
  // The App Store rejects an icon with transparency.
  { name: 'icon', size: 1024, svg: createSvg(colorNotebook, 0.86), background: colors.brand },
  { name: 'adaptive-foreground', size: 1024, svg: createSvg(colorNotebook, ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', size: 1024, svg: createSvg(monochromeNotebook, ADAPTIVE_SCALE) },
  { name: 'notification', size: 96, svg: createSvg(monochromeNotebook, 1.08) },
  { name: 'splash', size: 1024, svg: createSvg(colorNotebook, 1) },
];

async function renderIcons() {
  const browser = await launchChromium();
  for (const { name, size, svg, background = 'transparent' } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;background:${background}">${svg}</body>`);
    const outputFile = `${OUTPUT_DIRECTORY}/${name}.png`;
    await page.screenshot({ path: outputFile, omitBackground: true });
    console.log(outputFile);
  }
  await browser.close();
}

void renderIcons();
