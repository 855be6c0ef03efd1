import { useLayoutEffect } from 'react';
import { useMemberStorage } from '../../../hooks/useMemberStorage';
import { useSession } from '../../session/useSession';
import { useProfileFilter } from './profileLists';

/** Keeps the filter on the phone. Gives false until the one kept there has been read. */
export function useKeptFilter() {
  const memberId = useSession(({ me }) => me?.id);
  const { kept, keep } = useMemberStorage(memberId, 'profileFilter');

  useLayoutEffect(() => {
    if (kept) useProfileFilter.setState(kept);
    return useProfileFilter.subscribe(keep);
  }, [kept, keep]);
  return kept !== undefined;
}
