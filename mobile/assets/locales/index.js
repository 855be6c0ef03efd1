/**
 * One line a feature. Its name here is the first part of its keys. A Korean key takes no plural
 * ending: Hermes lacks plural rules, so `_other` would not be found for a count of 1.
 */
export const TRANSLATIONS = {
  blocks: { en: require('./en/blocks.json'), ko: require('./ko/blocks.json') },
  board: { en: require('./en/board.json'), ko: require('./ko/board.json') },
  reports: { en: require('./en/reports.json'), ko: require('./ko/reports.json') },
  moderation: { en: require('./en/moderation.json'), ko: require('./ko/moderation.json') },
  chat: { en: require('./en/chat.json'), ko: require('./ko/chat.json') },
  room: { en: require('./en/room.json'), ko: require('./ko/room.json') },
  capture: { en: require('./en/capture.json'), ko: require('./ko/capture.json') },
  crashes: { en: require('./en/crashes.json'), ko: require('./ko/crashes.json') },
  deletion: { en: require('./en/deletion.json'), ko: require('./ko/deletion.json') },
  push: { en: require('./en/push.json'), ko: require('./ko/push.json') },
  common: { en: require('./en/common.json'), ko: require('./ko/common.json') },
  account: { en: require('./en/account.json'), ko: require('./ko/account.json') },
  settings: { en: require('./en/settings.json'), ko: require('./ko/settings.json') },
  photos: { en: require('./en/photos.json'), ko: require('./ko/photos.json') },
  points: { en: require('./en/points.json'), ko: require('./ko/points.json') },
  profiles: { en: require('./en/profiles.json'), ko: require('./ko/profiles.json') },
};
