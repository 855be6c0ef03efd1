import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { api } from '../../../services/api';
import { appEvents } from '../../../services/appEvents';
import { findCachedCard, removeCachedCard } from './profileLists';

/** Profiles that have been opened, by id. Null stands for one that the member may not see. */
const useProfiles = create(() => ({}));
// Rises with each block, so that a reply from before it cannot bring the member back.
let blockCount = 0;

async function fetchProfile(memberId) {
  const blocksWhenAsked = blockCount;
  try {
    const profile = await api.get(`/profiles/${encodeURIComponent(memberId)}`);
    if (blocksWhenAsked === blockCount) useProfiles.setState({ [memberId]: profile });
    else await fetchProfile(memberId);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    useProfiles.setState({ [memberId]: null });
    removeCachedCard(memberId);
  }
}

function profileFromCard(card) {
  return card && { ...card, photos: card.photo ? [card.photo] : [] };
}

/**
 * Gives `profile` at once from whatever is cached, and brings it up to date. It is undefined
 * while nothing is known, and null when it is not to be seen. Until `isWhole`, it has only what
 * its card in the grid has.
 */
export function useProfile(memberId) {
  const fetched = useProfiles((profiles) =>
    Object.hasOwn(profiles, memberId) ? profiles[memberId] : undefined,
  );
  const fromCard = useMemo(() => profileFromCard(findCachedCard(memberId)), [memberId]);
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    setError(null);
    fetchProfile(memberId).catch(setError);
  }, [memberId]);
  useFocusEffect(reload);
  useEffect(() => appEvents.on('reconnected', reload), [reload]);

  const isWhole = fetched !== undefined;
  return { profile: isWhole ? fetched : fromCard, isWhole, error, reload };
}

appEvents.on('memberBlocked', ({ memberId }) => {
  blockCount += 1;
  useProfiles.setState({ [memberId]: null });
});
appEvents.on('memberUnblocked', ({ memberId }) => useProfiles.setState({ [memberId]: undefined }));
appEvents.on('signedOut', () => useProfiles.setState({}, true));
