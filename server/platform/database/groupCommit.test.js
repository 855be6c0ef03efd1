import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { notFound } from '../errors.js';
import { createGroupCommit } from './groupCommit.js';

const request = fc.record({
  key: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  outcome: fc.constantFrom('stored', 'stored', 'stored', 'refused', 'fault'),
});

function createRecorder(commitLanes) {
  const commits = [];
  const dialect = { commitLanes, isOutage: () => false, lostRace: () => false };
  const ctx = { transaction: (work) => work(), dialect };
  const submit = createGroupCommit(ctx, {
    laneKeyOf: ({ key }) => key,
    exclusiveKeys: ({ key }) => [key],
    async apply(_tx, requests) {
      if (requests.some(({ outcome }) => outcome === 'fault')) throw new Error('A fault');
      commits.push(requests);
      return requests.map((each) => (each.outcome === 'refused' ? notFound() : each));
    },
  });
  return { commits, submit };
}

test('each request is committed once, in order for its key, whatever its neighbours do', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(request, { maxLength: 30 }), async (requests) => {
      const { commits, submit } = createRecorder(2);
      const outcomes = await Promise.allSettled(requests.map(submit));

      requests.forEach((each, index) => {
        assert.equal(outcomes[index].value, each.outcome === 'stored' ? each : undefined);
      });
      for (const commit of commits) {
        assert.equal(new Set(commit.map(({ key }) => key)).size, commit.length);
      }
      const byKey = (one, other) => one.key.localeCompare(other.key);
      const expected = requests.filter(({ outcome }) => outcome !== 'fault');
      assert.deepEqual(commits.flat().sort(byKey), expected.sort(byKey));
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('requests that arrive together share one commit', async () => {
  const { commits, submit } = createRecorder(1);
  await Promise.all(['a', 'b', 'c'].map((key) => submit({ key, outcome: 'stored' })));
  assert.equal(commits.length, 1);
});
