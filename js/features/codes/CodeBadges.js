import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';

const FLAG_APPEARANCES = {
  exact: {tone: 'success', icon: 'equal'},
  approximate: {tone: 'warning', icon: 'alert-outline'},
  combination: {tone: 'warning', icon: 'plus-box-multiple-outline'},
  noMap: {tone: 'error', icon: 'cancel'},
};

export function FlagBadge({flag, style}) {
  const {t} = useTranslation();
  return <Badge label={t(`codes.flags.${flag}`)} style={style} {...FLAG_APPEARANCES[flag]} />;
}

export const getBillableKey = ({system, billable}) => (billable ? `codes.billable.${system}` : 'codes.notBillable');

export function BillableBadge({code}) {
  const {t} = useTranslation();
  return <Badge label={t(getBillableKey(code))} {...(code.billable && {tone: 'success', icon: 'check'})} />;
}
