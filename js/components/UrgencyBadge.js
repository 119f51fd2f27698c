import {useTranslation} from 'react-i18next';
import {URGENCY_APPEARANCES} from '../theme';
import {Badge} from './Badge';

export function UrgencyBadge({urgency, style}) {
  const {t} = useTranslation();
  const appearance = URGENCY_APPEARANCES[urgency];
  return appearance ? <Badge label={t(`taxonomy.urgencies.${urgency}`)} style={style} {...appearance} /> : null;
}
