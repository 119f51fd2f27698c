import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';

const STATE_APPEARANCES = {
  queued: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
};

export function EntryStateBadge({state}) {
  const {t} = useTranslation();
  return <Badge {...STATE_APPEARANCES[state]} label={t(`account.outbox.states.${state}`)} />;
}
