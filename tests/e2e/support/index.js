export { expect } from '@playwright/test';
export { test } from './fixtures.js';
export * from './steps.js';
export * from './chatSteps.js';
