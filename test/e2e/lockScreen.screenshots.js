import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from './support/previewTest';

const IOS_IMAGES = 'ios/Voltspan/Images.xcassets';
const ANDROID_IMAGES = 'android/app/src/main/res';

async function pressIgnoredStop({ callControl, pressControl }) {
  await callControl('setFault', 'ignoreStop', true);
  await pressControl('Stop');
}

const LOCK_SCREEN_STATES = [
  {
    name: 'prompt',
    scenario: 'paired',
    expectedText: 'start charging?',
    async reach({ callControl }) {
      await callControl('setAdapterSettings', { chargingMode: 'manual' });
      await callControl('plugIn');
    },
  },
  {
    name: 'fallback',
    scenario: 'paired',
    expectedText: 'as of',
    reach: ({ callControl }) => callControl('plugIn'),
  },
  { name: 'live', expectedText: 'min left', reach() {} },
  {
    name: 'stale',
    expectedText: 'Not updating',
    reach: ({ callControl }) => callControl('setInRange', false),
  },
  {
    name: 'unconfirmed',
    expectedText: 'Couldn’t confirm the stop',
    reach: pressIgnoredStop,
  },
  {
    name: 'ended',
    expectedText: 'Ended',
    reach: ({ pressControl }) => pressControl('Stop'),
  },
  {
    name: 'alert',
    expectedText: 'Charging ended at',
    reach: ({ callControl }) =>
      callControl('endSession', { endReason: 'charger' }),
  },
];

function renderImage(filePath, style) {
  const base64 = readFileSync(filePath, 'base64');
  return `<img src="data:image/png;base64,${base64}" style="grid-area: 1 / 1; ${style}">`;
}

function renderFrame(style, ...images) {
  return `<div style="display: grid; place-content: center; overflow: hidden; ${style}">${images.join('')}</div>`;
}

async function saveFrames(page, name, frames) {
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #c8d0e4">${frames.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `screenshots/${name}.png` });
}

test.use({ viewport: { width: 1200, height: 1800 } });

for (const platform of ['ios', 'android']) {
  for (const {
    name,
    scenario = 'charging',
    expectedText,
    reach,
  } of LOCK_SCREEN_STATES) {
    test(`lock-screen-${platform}-${name}`, async ({ page, preview }) => {
      await preview.openScenario(scenario, platform);
      await preview.advanceClock(3000);
      await preview.pressControl('Phone locked', 'checkbox');

      await reach(preview);
      await preview.advanceClock(16_000);

      const lockScreen = page.getByRole('group', { name: 'Lock screen' });
      await expect(lockScreen).toContainText(expectedText);
      await lockScreen.screenshot({
        path: `screenshots/lock-screen-${platform}-${name}.png`,
      });
    });
  }
}

test('app-icon', async ({ page }) => {
  const size = 'width: 180px; height: 180px';
  const iosFrames = ['AppIcon', 'AppIcon-dark', 'AppIcon-tinted'].map(name =>
    renderFrame(
      `${size}; border-radius: 40px; background: #141414`,
      renderImage(`${IOS_IMAGES}/AppIcon.appiconset/${name}.png`, size),
    ),
  );
  const adaptiveLayers = ['background', 'foreground'].map(layer =>
    renderImage(
      `${ANDROID_IMAGES}/mipmap-xxxhdpi/ic_launcher_${layer}.png`,
      'width: 270px',
    ),
  );

  await saveFrames(page, 'app-icon', [
    ...iosFrames,
    renderFrame(`${size}; border-radius: 50%`, ...adaptiveLayers),
    renderFrame(
      `${size}; background: #141414`,
      renderImage(
        `${ANDROID_IMAGES}/drawable-xxxhdpi/ic_notification.png`,
        'width: 48px',
      ),
    ),
  ]);
});

test('launch-screen', async ({ page }) => {
  const style =
    'width: 390px; height: 844px; border-radius: 44px; background: #002682';

  await saveFrames(page, 'launch-screen', [
    renderFrame(
      style,
      renderImage(
        `${IOS_IMAGES}/LaunchLogo.imageset/LaunchLogo@3x.png`,
        'width: 192px',
      ),
    ),
    renderFrame(
      style,
      renderImage(
        `${ANDROID_IMAGES}/drawable-xxhdpi/launch_logo.png`,
        'width: 288px',
      ),
    ),
  ]);
});
