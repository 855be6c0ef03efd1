/** A locked screen shows these, so they hold no nickname and no message. */
export const PUSH_TEXTS = {
  ko: { title: '프로필챗', message: '새 메시지가 도착했어요.' },
  en: { title: 'Profile Chat', message: 'You have a new message.' },
};

export const DEFAULT_LANGUAGE = 'ko';
