import {useTranslation} from 'react-i18next';
import {useIsLargeText} from '../../components/useIsLargeText';
import {formatRelativeTime} from '../../format/dates';
import {PostLayout} from '../community/thread/PostLayout';
import {BadgeRow} from './BadgeRow';

/** A card with something that member wrote at createdAt. */
export function MemberCard({member, createdAt, badge, children}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const details = [member.profession && t(`account.professions.${member.profession}`), formatRelativeTime(createdAt)];
  return (
    <PostLayout author={member} name={member.displayName} details={details} badge={!isLargeText && badge}>
      {isLargeText && badge && <BadgeRow>{badge}</BadgeRow>}
      {children}
    </PostLayout>
  );
}
