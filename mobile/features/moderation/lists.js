import { useEffect } from 'react';
import { create } from 'zustand';
import { api } from '../../services/api';
import { cachedList } from '../../services/cache/lists';
import { claim, resetAtSignOut, tick } from '../../services/cache/session';

const QUEUE_PATH = '/moderation/reports';
const SUMMARY_PATH = '/moderation/summary';

export const useQueueSummary = resetAtSignOut(create(() => ({ openCases: 0 })));

async function loadSummary() {
  const askedAt = tick();
  const summary = await api.get(SUMMARY_PATH);
  if (claim(SUMMARY_PATH, askedAt)) useQueueSummary.setState(summary);
}

/** The cases of one member or one reason, or with neither the first case of each member. */
export function queueList({ member, reason }) {
  const query = member || reason ? { member, reason } : { group: 'member' };
  async function fetchPage(cursor) {
    const [page] = await Promise.all([api.get(QUEUE_PATH, { ...query, cursor }), loadSummary()]);
    return page;
  }
  return cachedList(QUEUE_PATH, { query, fetchPage });
}

export const decisionList = ({ member }) =>
  cachedList('/moderation/decisions', { query: { member } });

/** Keeps no evidence in memory once its screen has gone. */
function useWhileShown(list) {
  useEffect(() => list.getState().reset, [list]);
  return list;
}

export function useReportsOn(targetId) {
  return useWhileShown(cachedList(`/moderation/targets/${encodeURIComponent(targetId)}/reports`));
}

export function useChatCopy(reportId) {
  const path = `${QUEUE_PATH}/${encodeURIComponent(reportId)}/messages`;
  async function fetchPage(after) {
    const { items, hasMore } = await api.get(path, { after });
    return {
      items: items.map((message) => ({ ...message, id: String(message.seq) })),
      nextCursor: hasMore ? items.at(-1).seq : null,
    };
  }
  return useWhileShown(cachedList(path, { fetchPage }));
}
