import { shallow } from 'zustand/shallow';

/** About a screenful. A page of history is a whole number of blocks. */
const BLOCK_SIZE = 10;

/** The seqs of the oldest and the newest stored message. */
export function seqRangeOf(rows) {
  const seqs = rows.map(({ message }) => message.seq).filter(Boolean);
  return { firstSeq: seqs[0] ?? 0, lastSeq: seqs.at(-1) ?? 0 };
}

// A block that stays the same object is not drawn again.
const blocksByLastRow = new WeakMap();

function blockOf(rows) {
  const last = rows.at(-1);
  if (!shallow(blocksByLastRow.get(last)?.rows, rows))
    blocksByLastRow.set(last, { key: last.key, rows });
  return blocksByLastRow.get(last);
}

/** Counts from the newest row, so that rows added at the old end change no full block. */
function blocksOf(rows) {
  const blocks = [];
  for (let end = rows.length; end > 0; end -= BLOCK_SIZE) {
    blocks.unshift(blockOf(rows.slice(Math.max(0, end - BLOCK_SIZE), end)));
  }
  return blocks;
}

/**
 * The list measures everything that it shows whenever an item scrolls in, and opens with only its
 * last item drawn. So history is given to it in blocks: the messages that the room opened with,
 * whose seqs are given, and the older ones. Those that come later are an item each.
 */
export function listItems(rows, { firstSeq, lastSeq }) {
  const isHistory = ({ message }) => message.seq <= lastSeq;
  const history = rows.filter(isHistory);
  return [
    ...blocksOf(history.filter(({ message }) => message.seq < firstSeq)),
    ...blocksOf(history.filter(({ message }) => message.seq >= firstSeq)),
    ...rows.filter((row) => !isHistory(row)),
  ];
}
