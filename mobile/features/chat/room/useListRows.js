import { useLayoutEffect, useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { openingKeysOf, withOpeningRowsJoined } from './openingRows';

/**
 * The list notes which row to hold in place when it is drawn, not as it scrolls. So before older
 * rows join, it is given a copy of those it has, and notes the row that is really at the top.
 */
function useRowsHeldInPlace(latestRows) {
  const [drawnRows, setDrawnRows] = useState(latestRows);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the list cannot take a deferred draw
  useLayoutEffect(() => setDrawnRows(latestRows), [latestRows]);
  return drawnRows[0]?.key === latestRows[0]?.key ? latestRows : [...drawnRows];
}

/** A timeline's rows, as the list is to be given them. */
export function useListRows(timelineRows) {
  const rows = useRowsHeldInPlace(timelineRows);
  const [openingKeys] = useState(() => openingKeysOf(rows, Dimensions.get('window').height));
  return useMemo(() => withOpeningRowsJoined(rows, openingKeys), [rows, openingKeys]);
}
