import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createContext } from './context.js';

test('a misspelled hook stops the start', async () => {
  const features = [{ routes: [], onSignUp() {} }, { onSignup() {} }];
  await assert.rejects(createContext({ features }), /"onSignup", which is not a known hook/);
});
