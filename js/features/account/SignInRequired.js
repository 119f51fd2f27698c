import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useAccount} from './accountStore';

/** Shows its children to a signed-in user, and otherwise `message`, which says why an account is needed. */
export function SignInRequired({message, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, isSignedIn} = useAccount();
  return (
    <>
      {!isSignedIn && (
        <EmptyState
          icon="account-lock-outline"
          title={t('account.required')}
          message={message}
          actionLabel={t('account.signIn')}
          onAction={() => navigation.navigate('SignIn')}
        >
          {!user && (
            <Button
              variant="text"
              label={t('account.create')}
              onPress={() => navigation.navigate('SignIn', {isNewAccount: true})}
            />
          )}
        </EmptyState>
      )}
      {/* The children stay mounted while the session is expired, so that typed text survives. */}
      {user && (
        <View key={user.id} style={isSignedIn ? styles.content : styles.hidden}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({content: {flex: 1}, hidden: {display: 'none'}});
