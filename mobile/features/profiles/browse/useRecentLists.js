import { useState } from 'react';

const MOST_KEPT = 3;

/** The last few lists that were `shown`, in a fixed order: a view that is moved loses its scroll. */
export function useRecentLists(shown) {
  const [recent, setRecent] = useState([shown]);
  if (recent[0] !== shown) {
    setRecent([shown, ...recent.filter((list) => list !== shown)].slice(0, MOST_KEPT));
  }
  return [...recent].sort((one, other) => (one.key < other.key ? -1 : 1));
}
