// Guesses. The list measures its rows, so a wrong one costs a little time and moves nothing.
const ROW_HEIGHTS = { day: 48, text: 64, photo: 240 };
const LINE_HEIGHT = 24;
const CHARACTERS_IN_LINE = 24;
const HEADER_AND_COMPOSER_HEIGHT = 130;

function likelyHeightOf({ type, message }) {
  const furtherLines = Math.floor((message?.text?.length ?? 0) / CHARACTERS_IN_LINE);
  return ROW_HEIGHTS[type] + furtherLines * LINE_HEIGHT;
}

/** The keys of the newest rows, as many as are likely to fill a room that opens. */
export function openingKeysOf(rows, windowHeight) {
  const keys = new Set();
  let heightLeft = windowHeight - HEADER_AND_COMPOSER_HEIGHT;
  for (const row of [...rows].reverse()) {
    keys.add(row.key);
    heightLeft -= likelyHeightOf(row);
    if (heightLeft <= 0) break;
  }
  return keys;
}

/**
 * Joins the rows that a room opened with into one, under the key of the last. At first the list
 * draws only its last row, and it would take several frames and layouts to find those above it.
 */
export function withOpeningRowsJoined(rows, openingKeys) {
  const start = rows.findIndex(({ key }) => openingKeys.has(key));
  if (start === -1) return rows;
  const end = start + openingKeys.size;
  const parts = rows.slice(start, end);
  const joined = { key: parts.at(-1).key, type: 'joined', parts };
  return [...rows.slice(0, start), joined, ...rows.slice(end)];
}
