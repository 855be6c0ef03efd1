/**
 * What blocking needs to know about rooms. Chat imports this feature, so it supplies the answers.
 *
 *   isListed(memberId)   whether Chats lists a room with that member; null if chat cannot tell
 *   refresh(memberId)    fetches their room again, if there is one
 */
export const knownRooms = {
  isListed: () => null,
  refresh: async () => {},
};

export function provideKnownRooms(answers) {
  Object.assign(knownRooms, answers);
}
