import * as fc from 'fast-check';
import { MESSAGE_PAGE_SIZE } from '../../../../contract/limits';
import { listItems, seqRangeOf } from './listItems';
import { timelineRows } from './timelineRows';

const NOON = new Date(2030, 2, 4, 12).getTime();
const DAY_SECONDS = 24 * 60 * 60;

/** Each of `turns` is [sender, seconds since the last message, fields]. */
function messagesOf(turns) {
  let time = NOON;
  return turns.map(([senderId, seconds, fields], index) => {
    time += seconds * 1000;
    const seq = index + 1;
    const createdAt = new Date(time).toISOString();
    return { id: `m${seq}`, clientId: `c${seq}`, seq, senderId, createdAt, ...fields };
  });
}

function rowsOf(messages, fields) {
  const viewer = { memberId: 'me', readSeq: 0, answeredSeq: 1, uncoveredIds: new Set() };
  return timelineRows({ messages, queue: [], isBlocked: false, ...viewer, ...fields });
}

test('bubbles join while one sender writes within a minute, on one day', () => {
  const messages = messagesOf([
    ['me', 0],
    ['me', 59],
    ['me', 60],
    ['you', 1],
    ['you', DAY_SECONDS / 2 - 130],
    ['you', 20],
  ]);
  const rows = rowsOf(messages);
  expect(rows.map(({ joinsNext }) => joinsNext)).toEqual([true, false, false, false, false, false]);
  expect(rows.flatMap(({ key, nextDay }) => (nextDay ? [key] : []))).toEqual(['m5']);
});

test('"Read" and "Sent" are written once each, and every unsent status', () => {
  const messages = messagesOf(['me', 'me', 'you', 'me', 'me', 'you'].map((sender) => [sender, 1]));
  const queue = [{ clientId: 'unsent', queuedAt: NOON, status: 'sending' }];
  const named = rowsOf(messages, { queue, readSeq: 3 }).filter(({ namesStatus }) => namesStatus);
  expect(named.map(({ key, status }) => [key, status])).toEqual([
    ['own:c2', 'read'],
    ['own:c5', 'sent'],
    ['own:unsent', 'sending'],
  ]);
});

test("a stranger's photos from before the answer are covered, each until it is tapped", () => {
  const messages = messagesOf(
    ['you', 'you', 'me', 'you'].map((sender) => [sender, 1, { photo: {} }]),
  );
  const covered = (fields) =>
    rowsOf(messages, fields).flatMap(({ key, isCovered }) => (isCovered ? [key] : []));
  expect(covered({ answeredSeq: null })).toEqual(['m1', 'm2', 'm4']);
  expect(covered({ answeredSeq: 3 })).toEqual(['m1', 'm2']);
  expect(covered({ answeredSeq: 3, uncoveredIds: new Set(['m1']) })).toEqual(['m2']);
});

test('every row is listed once and in order, and an older page changes no item', () => {
  const turn = fc.tuple(fc.constantFrom('me', 'you'), fc.constantFrom(5, 90, DAY_SECONDS));
  const turns = fc.array(turn, { minLength: 120, maxLength: 170 });
  const counts = [fc.integer({ min: 1, max: 60 }), fc.nat(15)];
  const property = fc.property(turns, ...counts, (allTurns, openedWith, arrived) => {
    const messages = messagesOf(allTurns);
    let start = messages.length - arrived - openedWith;
    const range = seqRangeOf(rowsOf(messages.slice(start, start + openedWith)));
    let known = [];
    for (; start > -MESSAGE_PAGE_SIZE; start -= MESSAGE_PAGE_SIZE) {
      const rows = rowsOf(messages.slice(Math.max(0, start)));
      const items = listItems(rows, range);
      expect(items.flatMap((item) => item.rows ?? [item])).toEqual(rows);
      expect(items.slice(items.length - known.length)).toEqual(known);
      known = items;
    }
  });
  fc.assert(property, { seed: 13, numRuns: 25 });
});
