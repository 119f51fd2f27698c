import {formatDay, formatTime} from '../../../format/dates';

/** Returns "Today, 9:41 AM". A relative time would go stale on a screen that stays mounted. */
export function formatEditTime({editedAt}) {
  return `${formatDay(editedAt)}, ${formatTime(editedAt)}`;
}
