import path from 'node:path';

import { launchChromium } from '../../e2e/support/launch-chromium';
import { colors } from '../../src/theme/colors';
import { COLOR_MARK, drawImage, MONOCHROME_MARK } from './artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

interface IconImage {
  fileName: string;
  sizePx: number;
  svg: string;
  isOpaque?: boolean;
}

// An adaptive icon's safe zone is the central 61% of its side.
const IMAGES: IconImage[] = [
  { fileName: 'icon.png', sizePx: 1024, svg: drawImage(COLOR_MARK, 0.7), isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: drawImage(COLOR_MARK, 0.48) },
  { fileName: 'monochrome-icon.png', sizePx: 1024, svg: drawImage(MONOCHROME_MARK, 0.42) },
  { fileName: 'notification-icon.png', sizePx: 96, svg: drawImage(MONOCHROME_MARK, 0.82) },
  { fileName: 'splash-icon.png', sizePx: 640, svg: drawImage(COLOR_MARK, 0.86) },
];

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, svg, isOpaque } of IMAGES) {
      const background = isOpaque ? colors.background : 'transparent';
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0; background: ${background}">${svg}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: !isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
