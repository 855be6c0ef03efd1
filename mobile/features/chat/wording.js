import dayjs from 'dayjs';
import { errorText } from '../../services/errorText';
import { i18n } from '../../services/i18n';

export const clockTime = (time) => dayjs(time).format('LT');

// dayjs's own `isSame` makes several copies of each date, for every row that is drawn.
const isSameDay = (one, other) =>
  one.date() === other.date() && one.month() === other.month() && one.year() === other.year();

/** "Today", "Yesterday", or the date in one of the formats under `chat.dates`. */
function dayName(time, format) {
  const day = dayjs(time);
  const today = dayjs();
  if (isSameDay(day, today)) return i18n.t('chat.today');
  if (isSameDay(day, today.subtract(1, 'day'))) return i18n.t('chat.yesterday');
  return day.format(i18n.t(day.year() === today.year() ? format : 'chat.dates.withYear'));
}

export const separatorDate = (time) => dayName(time, 'chat.dates.withWeekday');

export const dayAndTime = (time) => `${dayName(time, 'chat.dates.short')} ${clockTime(time)}`;

export function rowTime(time) {
  return isSameDay(dayjs(time), dayjs()) ? clockTime(time) : dayName(time, 'chat.dates.short');
}

/** A message in words. A newer server may send kinds that this app cannot show. */
export function messageText({ kind, text }) {
  if (kind === 'text') return text;
  return i18n.t(kind === 'photo' ? 'chat.photo' : 'room.unknownMessage');
}

/** Takes an outbox entry's `error`. A rate limit is told by what is left of its wait. */
export function sendErrorText(error) {
  if (error.code === 'photo_lost') return i18n.t('chat.photoLost');
  const retryAfter = Math.max(0, Math.ceil((error.retryAt - Date.now()) / 1000));
  return errorText({ ...error, retryAfter });
}

/** The line under a message that was not delivered, or null where "Failed" says it all. */
export function undeliveredReason({ clientId, status, failedWith, error }) {
  const isHeldByLimit = failedWith === clientId && error?.retryAt > Date.now();
  return status === 'refused' || isHeldByLimit ? sendErrorText(error) : null;
}
