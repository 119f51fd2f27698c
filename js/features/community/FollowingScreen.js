import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignInRequired} from '../account/SignInRequired';
import {ThreadList} from './ThreadList';

export function FollowingScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('community.following.title')} />
      <SignInRequired message={t('community.following.signInReason')}>
        <ThreadList
          forumId={null}
          emptyState={
            <EmptyState
              icon="bell-outline"
              title={t('community.following.emptyTitle')}
              message={t('community.following.emptyMessage')}
              actionLabel={t('community.following.browse')}
              onAction={navigation.goBack}
            />
          }
        />
      </SignInRequired>
    </Screen>
  );
}
