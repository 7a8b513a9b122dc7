// Renders assets/icon.svg to the PNG files of both native projects.
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../playwright.config').use;

const IOS_DIRECTORY = 'ios/Voltspan/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const FULL_VIEW_BOX = '0 0 1024 1024';
// Android masks the outer sixth on each side of launcher and splash icons.
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const BOLT_VIEW_BOX = '262 262 500 500';

const LOGO_CSS = '#background { display: none }';
const BACKGROUND_CSS = '#ring, #bolt { display: none }';
const WHITE_BOLT_CSS =
  '#background, #ring { display: none } #bolt { fill: #fff; stroke: #fff }';
const TINTED_CSS = `${LOGO_CSS} svg { background: #000; filter: grayscale(1) brightness(1.2) }`;

function listIosImages() {
  return [
    { name: 'AppIcon.appiconset/AppIcon', size: 1024, css: '' },
    { name: 'AppIcon.appiconset/AppIcon-dark', size: 1024, css: LOGO_CSS },
    { name: 'AppIcon.appiconset/AppIcon-tinted', size: 1024, css: TINTED_CSS },
    { name: 'LaunchLogo.imageset/LaunchLogo@2x', size: 384, css: LOGO_CSS },
    { name: 'LaunchLogo.imageset/LaunchLogo@3x', size: 576, css: LOGO_CSS },
  ].map(({ name, ...image }) => ({
    ...image,
    path: `${IOS_DIRECTORY}/${name}.png`,
    viewBox: FULL_VIEW_BOX,
  }));
}

function listAndroidImages([density, scale]) {
  return [
    {
      name: `mipmap-${density}/ic_launcher_background`,
      sizeDp: 108,
      css: BACKGROUND_CSS,
    },
    {
      name: `mipmap-${density}/ic_launcher_foreground`,
      sizeDp: 108,
      css: LOGO_CSS,
    },
    { name: `drawable-${density}/launch_logo`, sizeDp: 288, css: LOGO_CSS },
    {
      name: `drawable-${density}/ic_notification`,
      sizeDp: 24,
      css: WHITE_BOLT_CSS,
      viewBox: BOLT_VIEW_BOX,
    },
  ].map(({ name, sizeDp, css, viewBox = ADAPTIVE_VIEW_BOX }) => ({
    path: `${ANDROID_DIRECTORY}/${name}.png`,
    size: sizeDp * scale,
    css,
    viewBox,
  }));
}

async function generateIcons() {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const images = [
    ...listIosImages(),
    ...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages),
  ];
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, size, css, viewBox } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
        svg.replace(FULL_VIEW_BOX, viewBox),
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
