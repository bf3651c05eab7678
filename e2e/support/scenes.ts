import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { rootDirectory } from '../../dev/stack/paths';
import { test } from './fixtures';

interface SceneFixtures {
  /** Saves the phone's display as `<name>-<project>.png` in .cache/screenshots. */
  capture(name: string): Promise<void>;
  /** Scrolls the content in the middle of the display by `distance` pixels, or to its end. */
  scrollDown(distance?: number): Promise<void>;
}

const outputDirectory = join(rootDirectory, '.cache/screenshots');
const settleDelayMs = 400;

export async function saveScreenshot(page: Page, path: string) {
  // Playwright finishes CSS animations, but cannot detect those that JavaScript drives.
  await page.waitForTimeout(settleDelayMs);
  await page.screenshot({
    path,
    animations: 'disabled',
    style: '.panel-handle { display: none !important } * { outline: none !important }',
  });
}

export async function centerInViewport(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** A test that runs once for each of the light, dark and large-text projects. */
export const scene = test.extend<SceneFixtures>({
  capture: ({ page }, use, { project }) =>
    use((name) => saveScreenshot(page, join(outputDirectory, `${name}-${project.name}.png`))),

  scrollDown: ({ page, viewport }, use) =>
    use(async (distance = 10_000) => {
      await page.mouse.move(viewport!.width / 2, viewport!.height / 2);
      await page.mouse.wheel(0, distance);
    }),
});

export { expect } from './fixtures';
