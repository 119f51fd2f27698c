import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ArticleSkeleton} from '../../components/Skeleton';
import {SignInRequired} from '../account/SignInRequired';
import {useContentItem} from '../reference/useContentItems';
import {ContributionForm} from './ContributionForm';

function EditForm({itemId}) {
  const {t} = useTranslation();
  return (
    <QueryView query={useContentItem(itemId)} skeleton={<ArticleSkeleton />}>
      {(item) =>
        item ? (
          <ContributionForm key={item.id} item={item} />
        ) : (
          <EmptyState
            icon="file-search-outline"
            title={t('article.missing.title')}
            message={t('article.missing.message')}
          />
        )
      }
    </QueryView>
  );
}

export function ContributionFormScreen({route}) {
  const {t} = useTranslation();
  const itemId = route.params?.itemId;
  return (
    <Screen>
      <ScreenHeader title={t(itemId ? 'editor.contributions.suggestEdit' : 'editor.contributions.suggestItem')} />
      <SignInRequired message={t('editor.contributions.signIn')}>
        {itemId ? <EditForm itemId={itemId} /> : <ContributionForm />}
      </SignInRequired>
    </Screen>
  );
}
