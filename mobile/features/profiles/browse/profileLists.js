import { createRef } from 'react';
import { create } from 'zustand';
import { api } from '../../../services/api';
import { appEvents } from '../../../services/appEvents';
import { createPagedStore } from '../../../services/pagedStore';

export const NO_FILTER = { region: null, gender: null };

export const useProfileFilter = create(() => NO_FILTER);

// One list for each filter, so that a slow reply can only land in the list that asked for it.
const listsByFilter = new Map();

/** A filter's cached pages in `store`, where the member left them, and their grid while it is mounted. */
export function profileListFor({ region, gender }) {
  const key = `${region}/${gender}`;
  if (!listsByFilter.has(key)) {
    const store = createPagedStore((cursor) => api.get('/profiles', { region, gender, cursor }));
    const isFiltered = region !== null || gender !== null;
    listsByFilter.set(key, { key, isFiltered, store, scrollOffset: 0, gridRef: createRef() });
  }
  return listsByFilter.get(key);
}

export const shownList = () => profileListFor(useProfileFilter.getState());

export function rememberScrollOffset(list, scrollOffset) {
  list.scrollOffset = scrollOffset;
}

export function scrollListTo(list, offset) {
  rememberScrollOffset(list, offset);
  list.gridRef.current?.scrollToOffset({ offset, animated: false });
}

function cachedPages() {
  return [...listsByFilter.values()].map(({ store }) => store.getState());
}

export function findCachedCard(memberId) {
  return cachedPages()
    .flatMap(({ items }) => items)
    .find(({ id }) => id === memberId);
}

export function removeCachedCard(memberId) {
  for (const pages of cachedPages()) pages.removeItems(({ id }) => id === memberId);
}

appEvents.on('memberBlocked', ({ memberId }) => removeCachedCard(memberId));

// The card belongs somewhere in the middle of the pages, and only the server knows where.
appEvents.on('memberUnblocked', () => {
  const shown = shownList();
  for (const list of listsByFilter.values()) {
    if (list === shown) continue;
    scrollListTo(list, 0);
    list.store.getState().reset();
  }
  shown.store.getState().refresh();
});

// Each store empties itself.
appEvents.on('signedOut', () => {
  for (const list of listsByFilter.values()) list.scrollOffset = 0;
  useProfileFilter.setState(NO_FILTER);
});
