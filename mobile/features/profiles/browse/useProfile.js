import { useCallback, useMemo } from 'react';
import { create } from 'zustand';
import { useFreshData } from '../../../hooks/useFreshData';
import { getIfVisible } from '../../../services/api';
import { appEvents } from '../../../services/appEvents';
import { findCachedCard, removeCachedCard } from './profileLists';

/** Profiles that have been opened, by id. Null stands for one that the member may not see. */
const useProfiles = create(() => ({}));
// Rises with each block, so that a reply from before it cannot bring the member back.
let blockCount = 0;

async function fetchProfile(memberId) {
  const blocksWhenAsked = blockCount;
  const profile = await getIfVisible('profiles', memberId);
  if (blocksWhenAsked !== blockCount) return fetchProfile(memberId);
  useProfiles.setState({ [memberId]: profile });
  if (!profile) removeCachedCard(memberId);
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
  const { error, reload } = useFreshData(useCallback(() => fetchProfile(memberId), [memberId]));

  const isWhole = fetched !== undefined;
  return { profile: isWhole ? fetched : fromCard, isWhole, error, reload };
}

appEvents.on('memberBlocked', ({ memberId }) => {
  blockCount += 1;
  useProfiles.setState({ [memberId]: null });
});
appEvents.on('memberUnblocked', ({ memberId }) => useProfiles.setState({ [memberId]: undefined }));
appEvents.on('signedOut', () => useProfiles.setState({}, true));
