import {useTranslation} from 'react-i18next';
import {formatRelativeTime} from '../../format/dates';
import {PostLayout} from '../community/thread/PostLayout';

/** A card with something that member wrote at createdAt. */
export function MemberCard({member, createdAt, ...props}) {
  const {t} = useTranslation();
  const details = [member.profession && t(`account.professions.${member.profession}`), formatRelativeTime(createdAt)];
  return <PostLayout author={member} name={member.displayName} details={details} {...props} />;
}
