import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';

const APPEARANCES = {
  withdrawn: {icon: 'eye-off-outline', tone: 'error'},
  reviewed: {icon: 'check-decagram-outline', tone: 'success'},
  unreviewed: {icon: 'decagram-outline', tone: 'neutral'},
};

/** The status of an EditableItem or an ItemVersion. */
export function ItemStatusBadge({item, isWithdrawn}) {
  const {t} = useTranslation();
  const status = isWithdrawn ? 'withdrawn' : item.reviewStatus;
  return <Badge {...APPEARANCES[status]} label={t(`editor.status.${status}`)} />;
}
