import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useSystemActions} from '../../components/useSystemActions';

export function CopyCodeButton({code, ...props}) {
  const {t} = useTranslation();
  const {copyText} = useSystemActions();
  const confirmation = t(code.billable ? 'codes.copied' : 'codes.copiedHeading', {code: code.code});
  return (
    <IconButton
      icon="content-copy"
      color="primary"
      label={t('search.copyCode', {code: code.code})}
      onPress={() => copyText(code.code, confirmation)}
      {...props}
    />
  );
}
