import dayjs from 'dayjs';
import { i18n } from '../../services/i18n';

export const nameOf = (person) => (person.deleted ? i18n.t('chat.deletedUser') : person.nickname);

export const clockTime = (time) => dayjs(time).format('LT');

/** "Today", "Yesterday", or the date in one of the formats under `chat.dates`. */
function dayName(time, format) {
  const day = dayjs(time);
  const today = dayjs();
  if (day.isSame(today, 'day')) return i18n.t('chat.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return i18n.t('chat.yesterday');
  return day.format(i18n.t(day.isSame(today, 'year') ? format : 'chat.dates.withYear'));
}

export const separatorDate = (time) => dayName(time, 'chat.dates.withWeekday');

export const dayAndTime = (time) => `${dayName(time, 'chat.dates.short')} ${clockTime(time)}`;

export function rowTime(time) {
  return dayjs(time).isSame(dayjs(), 'day') ? clockTime(time) : dayName(time, 'chat.dates.short');
}
