import { useLayoutEffect } from 'react';
import { api } from '../../services/api';
import { createPagedStore } from '../../services/pagedStore';

export const useQueue = createPagedStore((cursor) => api.get('/moderation/reports', { cursor }));
export const useDecisions = createPagedStore((cursor) =>
  api.get('/moderation/decisions', { cursor }),
);

/** Other moderators, and new reports, change both lists without any word from the server. */
export function bringListsUpToDate() {
  for (const list of [useQueue.getState(), useDecisions.getState()]) {
    if (list.status === 'ready') list.revalidate();
  }
}

/** Gives a hook for a list about one id. It keeps no evidence in memory once its screen has gone. */
function listAboutOne(fetchPage) {
  const shown = { id: null };
  const store = createPagedStore((cursor) => fetchPage(encodeURIComponent(shown.id), cursor));
  return function useListAbout(id) {
    // Before the list's own effect, which loads it.
    useLayoutEffect(() => {
      shown.id = id;
      return store.getState().reset;
    }, [id]);
    return store;
  };
}

export const useReportsOn = listAboutOne((targetId, cursor) =>
  api.get(`/moderation/targets/${targetId}/reports`, { cursor }),
);

export const useChatCopy = listAboutOne(async (reportId, after) => {
  const { items, hasMore } = await api.get(`/moderation/reports/${reportId}/messages`, { after });
  return {
    items: items.map((message) => ({ ...message, id: String(message.seq) })),
    nextCursor: hasMore ? items.at(-1).seq : null,
  };
});
