import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SignInRequired} from '../../account/SignInRequired';

export function PostFormScreen({title, action, children}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title} backIcon="close">
        {action}
      </ScreenHeader>
      <SignInRequired message={t('community.compose.signInReason')}>{children}</SignInRequired>
    </Screen>
  );
}
