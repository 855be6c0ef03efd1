import { createStore } from 'zustand/vanilla';
import { appEvents } from '../appEvents.js';
import { claim, resetAtSignOut, tick } from './session.js';

/**
 * Members and posts by id. A member has whatever fields the server has sent so far, as a Person, a
 * Card or a Profile. `isVisible` is undefined until the server has shown or refused the record.
 */
export const records = resetAtSignOut(
  createStore(() => ({ members: new Map(), posts: new Map() })),
);

function keep(table, rows, askedAt) {
  const known = records.getState()[table];
  const changed = rows.flatMap((row) => {
    const before = known.get(row.id);
    const news = Object.entries(row).filter(
      ([field, value]) =>
        claim(`${row.id}.${field}`, askedAt) &&
        JSON.stringify(value) !== JSON.stringify(before?.[field]),
    );
    // A record that comes back unchanged stays the same object, and so is not drawn again.
    if (news.length === 0) return [];
    return [[row.id, { ...before, id: row.id, ...Object.fromEntries(news) }]];
  });
  if (changed.length > 0) records.setState({ [table]: new Map([...known, ...changed]) });
}

export const memberOf = (memberId) => records.getState().members.get(memberId);

/** Takes any fields of members, each with its `id`. `askedAt` is the tick of their request. */
export function keepMembers(members, askedAt = tick()) {
  keep('members', members, askedAt);
}

/** A table says where its rows come from, how they are kept, and which may be shown. */
export const MEMBERS = {
  name: 'members',
  collection: 'profiles',
  keep(members, askedAt) {
    const visible = members.map((member) => ({ ...member, isVisible: true }));
    keepMembers(visible, askedAt);
  },
  isVisible: (id) => (memberOf(id)?.deleted ? false : memberOf(id)?.isVisible),
};

export const POSTS = {
  name: 'posts',
  collection: 'posts',
  keep(posts, askedAt = tick()) {
    const authors = posts.map(({ author }) => author);
    MEMBERS.keep(authors, askedAt);
    const rows = posts.map(({ author, ...post }) => ({
      ...post,
      authorId: author.id,
      isVisible: true,
    }));
    keep('posts', rows, askedAt);
  },
  isVisible(id) {
    const post = records.getState().posts.get(id);
    return post?.isVisible && MEMBERS.isVisible(post.authorId);
  },
};

/** Takes records off every list and screen, until the server shows them again. */
export function markGone(table, ids, askedAt = tick()) {
  const gone = ids.map((id) => ({ id, isVisible: false }));
  keep(table.name, gone, askedAt);
}

appEvents.on('memberBlocked', ({ memberId }) => markGone(MEMBERS, [memberId]));
// Their own block may still stand, which only the server knows.
appEvents.on('memberUnblocked', ({ memberId }) =>
  keepMembers([{ id: memberId, isVisible: undefined }]),
);
