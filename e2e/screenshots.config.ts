import { defineConfig } from '@playwright/test';
import type { PhoneOptions } from './support/fixtures';
import { sharedConfig } from './support/sharedConfig';

const readmeScenes = 'readme.scenes.ts';

export default defineConfig<PhoneOptions>(sharedConfig, {
  testMatch: '*.scenes.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light' },
    { name: 'dark', testIgnore: readmeScenes, use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      testIgnore: readmeScenes,
      use: { viewport: { width: 360, height: 640 }, demoVariant: 'longNames', textScale: 1.5 },
    },
  ],
});
