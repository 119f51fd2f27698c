import dayjs from 'dayjs';
import {t} from 'i18next';

const MAX_RELATIVE_DAYS = 7;

export const formatDate = (timestamp) => dayjs(timestamp).format('MMM D, YYYY');

export const formatTime = (timestamp) => dayjs(timestamp).format('h:mm A');

export const formatDateTime = (timestamp) => `${formatDate(timestamp)} · ${formatTime(timestamp)}`;

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(timestamp) {
  const dayCount = dayjs().startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
  return [t('common.time.today'), t('common.time.yesterday')][dayCount] ?? formatDate(timestamp);
}

/** Returns "3 h ago", or the date after a week. */
export function formatRelativeTime(timestamp) {
  const countElapsed = (unit) => dayjs().diff(timestamp, unit);
  if (countElapsed('day') >= MAX_RELATIVE_DAYS) {
    return formatDate(timestamp);
  }
  const unit = ['day', 'hour', 'minute'].find((candidate) => countElapsed(candidate) >= 1);
  return unit ? t(`common.time.${unit}sAgo`, {amount: countElapsed(unit)}) : t('common.time.justNow');
}
