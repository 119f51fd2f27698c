import {useTranslation} from 'react-i18next';
import union from 'lodash/union';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {EntryRow, getEntryKey} from '../../components/EntryRow';
import {GroupedList} from '../../components/GroupedList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useOpenTab} from '../../components/useOpenTab';
import {showSnackbar} from '../../state/snackbarStore';
import {useRecentEntries, useRecentTargetIds} from './useRecents';

const renderEntry = (entry) => <EntryRow entry={entry} />;

export function RecentsScreen() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const [targetIds, setTargetIds] = useRecentTargetIds();

  function clearRecents() {
    setTargetIds([]);
    const restoreRecents = () => setTargetIds((laterIds) => union(laterIds, targetIds));
    showSnackbar(t('home.recent.cleared'), {label: t('common.undo'), onPress: restoreRecents});
  }

  return (
    <Screen>
      <ScreenHeader title={t('home.recent.title')}>
        {targetIds.length > 0 && <Button variant="text" isCompact label={t('common.clear')} onPress={clearRecents} />}
      </ScreenHeader>
      <QueryView query={useRecentEntries()}>
        {(entries) =>
          entries.length > 0 ? (
            <GroupedList sections={[{items: entries}]} getItemKey={getEntryKey} renderItem={renderEntry} />
          ) : (
            <EmptyState
              icon="clock-outline"
              title={t('home.recent.emptyTitle')}
              message={t('home.recent.emptyMessage')}
              actionLabel={t('reference.browse')}
              onAction={() => openTab('Reference')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
