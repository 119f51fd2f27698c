import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ArticleSkeleton} from '../../components/Skeleton';
import {useDrafts} from '../../state/useDraftForm';
import {SignInRequired} from '../account/SignInRequired';
import {useContentItem} from '../reference/useContentItems';
import {getContributionDraftId} from './contribution';
import {ContributionForm} from './ContributionForm';
import {ContributionText} from './ContributionText';

function MissingItem({itemId}) {
  const {t} = useTranslation();
  const [drafts] = useDrafts();
  const draftValues = drafts[getContributionDraftId(itemId)];
  if (!draftValues) {
    return (
      <EmptyState
        icon="file-search-outline"
        title={t('article.missing.title')}
        message={t('article.missing.message')}
      />
    );
  }
  return (
    <ScrollContent tabIndex={0}>
      <Notice tone="warning" message={t('editor.contributions.missingItem')} />
      <ContributionText values={draftValues} />
    </ScrollContent>
  );
}

function EditForm({itemId}) {
  return (
    <QueryView query={useContentItem(itemId)} skeleton={<ArticleSkeleton />}>
      {(item) => (item ? <ContributionForm key={item.id} item={item} /> : <MissingItem itemId={itemId} />)}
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
