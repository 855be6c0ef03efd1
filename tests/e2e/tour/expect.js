import { expect as plainExpect } from '@playwright/test';
import config from '../../../playwright.config.js';

/** The tour also runs outside the test runner, which would otherwise set how long this waits. */
export const expect = plainExpect.configure(config.expect);
