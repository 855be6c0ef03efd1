import { createRef } from 'react';
import { create } from 'zustand';
import { cachedList } from '../../../services/cache/lists';
import { MEMBERS } from '../../../services/cache/records';
import { resetAtSignOut } from '../../../services/cache/session';

export const NO_FILTER = { region: null, gender: null };

export const useProfileFilter = resetAtSignOut(create(() => NO_FILTER));

const listsByFilter = new Map();

/** A filter's cached pages in `store`, and their grid while it is mounted. */
export function profileListFor({ region, gender }) {
  const key = `${region}/${gender}`;
  if (!listsByFilter.has(key)) {
    const store = cachedList('/profiles', { query: { region, gender }, table: MEMBERS });
    const isFiltered = region !== null || gender !== null;
    listsByFilter.set(key, { key, isFiltered, store, gridRef: createRef() });
  }
  return listsByFilter.get(key);
}

export const shownList = () => profileListFor(useProfileFilter.getState());
