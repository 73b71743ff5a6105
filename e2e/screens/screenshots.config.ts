import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  testMatch: 'screenshots.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? '../../test-results',
});
