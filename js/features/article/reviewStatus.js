import {t} from 'i18next';
import {formatDate} from '../../format/dates';

// These dates are calendar days, so the time is dropped before they are read in the local zone.
const formatCalendarDay = (timestamp) => formatDate(timestamp.slice(0, 10));

/** Returns the line at the foot of a content item, which says whether a clinician has reviewed it. */
export function formatReviewStatus({reviewStatus, updatedAt, details}) {
  return reviewStatus === 'reviewed'
    ? t('article.reviewed', {name: details.reviewedBy, date: formatCalendarDay(details.reviewedAt ?? updatedAt)})
    : t('article.unreviewed', {date: formatCalendarDay(updatedAt)});
}
