import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAccount} from '../account/accountStore';
import {SignInRequired} from '../account/SignInRequired';

function EditorScreen({title, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useAccount();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <SignInRequired message={t('editor.access.signIn')}>
        {user?.role === 'editor' ? (
          children
        ) : (
          <EmptyState
            icon="shield-lock-outline"
            title={t('editor.access.title')}
            message={t('editor.access.message')}
            actionLabel={t('editor.contributions.suggestItem')}
            onAction={() => navigation.navigate('ContributionForm')}
          />
        )}
      </SignInRequired>
    </Screen>
  );
}

/** Returns a console screen. Content mounts only for an editor, and receives the route's params as props. */
export function createEditorScreen(titleKey, Content) {
  return function GuardedScreen({route}) {
    const {t} = useTranslation();
    return (
      <EditorScreen title={t(titleKey)}>
        <Content key={JSON.stringify(route.params)} {...route.params} />
      </EditorScreen>
    );
  };
}
