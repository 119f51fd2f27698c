import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import {Badge} from '../../components/Badge';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useOpenTab} from '../../components/useOpenTab';
import {formatDay, formatTime} from '../../format/dates';
import {getEntryAppearance, KIND_APPEARANCES, spacing} from '../../theme';
import {useHistoryEntries} from './useHistory';

const ROUTE_NAMES = {calculator: 'SavedRun', visionTest: 'VisionTestResult'};

function describeTool({kind, toolId, calculator}, t) {
  if (kind === 'visionTest') {
    return {title: t(`history.visionTests.${toolId}`), icon: 'eye-check-outline', tone: 'violet'};
  }
  return calculator
    ? {title: calculator.name, ...getEntryAppearance({kind, details: calculator.details})}
    : {title: t('taxonomy.kinds.calculator.singular'), ...KIND_APPEARANCES.calculator};
}

function HistoryRow({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {title, icon, tone} = describeTool(entry, t);
  return (
    <ListRow
      title={title}
      icon={isLargeText ? undefined : icon}
      tone={tone}
      subtitle={entry.result.headline}
      onPress={() => navigation.navigate(ROUTE_NAMES[entry.kind], {entryId: entry.id})}
    >
      <View style={styles.metadata}>
        <Text variant="caption" weight="medium" color="muted">
          {formatTime(entry.createdAt)}
        </Text>
        {entry.calculator?.version > entry.version && (
          <Badge tone="warning" icon="update" label={t('history.updatedRules')} style={styles.badge} />
        )}
      </View>
    </ListRow>
  );
}

function groupByDay(entries) {
  return Object.entries(groupBy(entries, ({createdAt}) => formatDay(createdAt))).map(([title, items]) => ({
    title,
    items,
  }));
}

export function HistoryScreen() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      <QueryView query={useHistoryEntries()}>
        {(entries) =>
          entries.length > 0 ? (
            <GroupedList
              sections={groupByDay(entries)}
              getItemKey={(entry) => entry.id}
              renderItem={(entry) => <HistoryRow entry={entry} />}
            />
          ) : (
            <EmptyState
              icon="history"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
              actionLabel={t('history.empty.action')}
              onAction={() => openTab('Tools')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  metadata: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: spacing.xs},
  badge: {maxWidth: '100%'},
});
