import { defineConfig } from '@playwright/test';
import { sharedConfig } from './support/sharedConfig';

export default defineConfig(sharedConfig, { testMatch: '*.spec.ts' });
