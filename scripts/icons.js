/** Draws the iOS icon and launch image from web/mark.svg. */
import fs from 'node:fs';
import {chromium} from '@playwright/test';
import settings from '../playwright.config';

const ASSETS = 'ios/Kilnbeat/Images.xcassets';
const GLOW = 'radial-gradient(circle at 50% 120%, #7A3210, #0F0F11 75%)';

const IMAGES = [
  {
    file: 'AppIcon.appiconset/icon.png',
    size: 1024,
    markShare: 0.58,
    background: GLOW,
  },
  {
    file: 'LaunchMark.imageset/mark@3x.png',
    size: 264,
    markShare: 1,
    background: 'none',
  },
];

const browser = await chromium.launch(settings.use.launchOptions);
for (const {file, size, markShare, background} of IMAGES) {
  const page = await browser.newPage({viewport: {width: size, height: size}});
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <div style="display:grid;width:${markShare * size}px">${fs.readFileSync('web/mark.svg')}</div>`,
  );
  await page.screenshot({
    path: `${ASSETS}/${file}`,
    omitBackground: background === 'none',
  });
}
await browser.close();
