import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {useAccount} from '../../account/accountStore';
import {useIsPatientMode} from '../mode/patientMode';
import {ShareLinkSheet} from './ShareLinkSheet';
import {useCreateShareLink} from './useShareLinks';

export function ShareLinkButton({itemId}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.share'});
  const navigation = useNavigation();
  const {isSignedIn} = useAccount();
  const isPatientMode = useIsPatientMode();
  const {mutate: createLink, data: link, isPending, reset} = useCreateShareLink();
  const shareItem = () =>
    isSignedIn ? createLink(itemId) : navigation.navigate('SignIn', {reason: t('signInReason')});
  return (
    <>
      <Button variant="tonal" label={t('create')} isLoading={isPending} onPress={shareItem} />
      {/* A response that arrives after the app is locked would open the sheet above the locked view. */}
      {link && !isPatientMode && <ShareLinkSheet link={link} onClose={reset} />}
    </>
  );
}
