import { i18n } from './i18n';

export const nameOf = (person) => (person.deleted ? i18n.t('chat.deletedUser') : person.nickname);
