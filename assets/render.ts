// Renders the SVG files in this directory to the committed PNG files: `npm run icons`.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const ANDROID_DRAWABLES = '../modules/shield/android/src/main/res/drawable-xxxhdpi';

const IMAGES = [
  { input: 'icon.svg', output: 'icon.png', widthPx: 1024 },
  { input: 'adaptive-foreground.svg', output: 'adaptive-foreground.png', widthPx: 1024 },
  { input: 'adaptive-monochrome.svg', output: 'adaptive-monochrome.png', widthPx: 1024 },
  { input: 'mark.svg', output: 'mark.png', widthPx: 640 },
  { input: 'mark.svg', output: `${ANDROID_DRAWABLES}/shield_mark.png`, widthPx: 384 },
  { input: 'mark.svg', output: `${ANDROID_DRAWABLES}/shield_notification.png`, widthPx: 96 },
];

// resvg resolves an <image> element's href against the working directory.
process.chdir(__dirname);

for (const { input, output, widthPx } of IMAGES) {
  const renderer = new Resvg(readFileSync(input), {
    fitTo: { mode: 'width', value: widthPx },
    font: { loadSystemFonts: false },
  });
  writeFileSync(output, renderer.render().asPng());
}
