import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {QueryView} from '../components/QueryView';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {ArticleSkeleton} from '../components/Skeleton';
import {ArticleScreen} from '../features/article/ArticleScreen';
import {PlateScreen} from '../features/atlas/PlateScreen';
import {SymptomCardScreen} from '../features/patient/SymptomCardScreen';
import {useContentItem} from '../features/reference/useContentItems';

// Every other kind is an article.
const SCREENS_BY_KIND = {atlas: PlateScreen, diagram: PlateScreen, symptomCard: SymptomCardScreen};

/** Loads the content item of params.itemId and shows the screen of its kind. */
export function ItemScreen({route, navigation}) {
  const {t} = useTranslation();
  const query = useContentItem(route.params.itemId);
  if (query.data) {
    const KindScreen = SCREENS_BY_KIND[query.data.kind] ?? ArticleScreen;
    return <KindScreen key={query.data.id} item={query.data} route={route} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {() => (
          <EmptyState
            icon="file-search-outline"
            title={t('article.missing.title')}
            message={t('article.missing.message')}
            actionLabel={t('search.title')}
            onAction={() => navigation.replace('Search')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
