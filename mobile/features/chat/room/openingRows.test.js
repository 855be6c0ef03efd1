import { openingKeysOf, withOpeningRowsJoined } from './openingRows';

const textRow = (key, text = 'Hi') => ({ key, type: 'text', message: { text } });
const rowsOf = (keys) => [...keys].map((key) => textRow(key));

function joinedKeys(keys, openingKeys) {
  const rows = withOpeningRowsJoined(rowsOf(keys), new Set(openingKeys));
  return rows.map(({ key, parts }) => parts?.map((part) => part.key).join('') ?? key);
}

test('a room opens with the newest rows that fill it, and with all of a short chat', () => {
  expect(openingKeysOf(rowsOf('abcdefgh'), 300)).toEqual(new Set('fgh'));
  expect(openingKeysOf(rowsOf('ab'), 844)).toEqual(new Set('ab'));
  expect(openingKeysOf([textRow('a'), textRow('b', '가'.repeat(2000))], 844)).toEqual(new Set('b'));
});

test.each([
  ['older and newer rows stay apart', 'abcdefg', ['a', 'b', 'cde', 'f', 'g']],
  ['rows that arrive among them do not lengthen them', 'cdxye', ['cdx', 'y', 'e']],
  ['the first has been removed', 'bde', ['b', 'de']],
  ['all have gone', 'xy', ['x', 'y']],
])('every row shows once and in order when %s', (_, keys, expected) => {
  expect(joinedKeys(keys, 'cde')).toEqual(expected);
});
