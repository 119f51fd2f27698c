import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {APPEARANCES, useAppearance} from './useAppearance';

export function MeScreen({navigation}) {
  const {t} = useTranslation();
  const [appearance, setAppearance] = useAppearance();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Me')} />
      <ScrollContent>
        <GroupLabel title={t('me.saved')} />
        <CardList>
          <ListRow
            icon="history"
            title={t('history.title')}
            subtitle={t('me.historyHint')}
            onPress={() => navigation.navigate('History')}
          />
          <ListRow
            icon="bookmark-outline"
            tone="warning"
            title={t('bookmarks.title')}
            subtitle={t('me.bookmarksHint')}
            onPress={() => navigation.navigate('Bookmarks')}
          />
        </CardList>
        <GroupLabel title={t('me.appearance.title')} />
        <SegmentedControl
          label={t('me.appearance.title')}
          options={APPEARANCES.map((value) => ({value, label: t(`me.appearance.${value}`)}))}
          value={appearance}
          onChange={setAppearance}
        />
      </ScrollContent>
    </Screen>
  );
}
