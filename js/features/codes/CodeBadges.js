import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';

const BILLABLE_TONES = {icd10: 'success', icd9: 'info'};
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

/** Only a code that can be billed today is green. */
export const getBillableTone = ({system, billable}) => (billable ? BILLABLE_TONES[system] : 'neutral');

export function BillableBadge({code}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(getBillableKey(code))} tone={getBillableTone(code)} icon={code.billable ? 'check' : undefined} />
  );
}
