import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {formatDateTime} from '../../format/dates';
import {ResultActions} from '../calculators/result/ResultActions';
import {ValueRows} from '../calculators/result/ValueRows';
import {useDeleteHistoryEntry, useHistoryEntry} from '../history/useHistory';
import {formatRunNote, presentRun} from './presentRun';
import {TEST_VIEWS} from './testViews';
import {findTestName, getNextSettings} from './visionTests';

function TestResult({testName, entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteHistoryEntry();
  const {Responses} = TEST_VIEWS[testName];
  const {score, finding, advice, needsAttention, rows, conditionRows} = presentRun(testName, entry);
  const nextSettings = getNextSettings(testName, entry.inputs);
  return (
    <Screen>
      <ScreenHeader title={t(`history.visionTests.${entry.toolId}`)}>
        <IconButton
          icon="trash-can-outline"
          label={t('visionTests.result.delete')}
          disabled={deletion.isPending}
          onPress={() => deletion.mutate(entry, {onSuccess: () => navigation.goBack()})}
        />
      </ScreenHeader>
      <ScrollContent tabIndex={0}>
        <HeroCard>
          <Text variant="secondary" color="onBrandMuted">
            {t('visionTests.result.caption', {eye: t(`taxonomy.eyes.${entry.inputs.eye}`)})}
          </Text>
          <Text role="heading" variant="result" color="onBrand">
            {score}
          </Text>
          <Text variant="section" color="accent">
            {finding}
          </Text>
          <Text variant="caption" color="onBrandMuted">
            {t('visionTests.result.saved', {time: formatDateTime(entry.createdAt)})}
          </Text>
        </HeroCard>
        <Notice tone={needsAttention ? 'warning' : 'neutral'} message={advice} />
        <ValueRows rows={rows} />
        <GroupLabel title={t(`visionTests.${testName}.responses`)} />
        <Responses inputs={entry.inputs} />
        <GroupLabel title={t('visionTests.result.conditions')} />
        <ValueRows rows={conditionRows} />
        <Text variant="caption" color="muted" align="center">
          {t('visionTests.result.screeningOnly')}
        </Text>
      </ScrollContent>
      <BottomBar>
        <ResultActions
          note={formatRunNote(testName, entry)}
          mainAction={{
            label: t(`visionTests.testNext.${nextSettings.eye}`),
            onPress: () => navigation.replace('VisionTestRun', {testName, settings: nextSettings}),
          }}
        />
      </BottomBar>
    </Screen>
  );
}

function TestResultSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={140} />
      <SkeletonBlock height={72} />
      <SkeletonBlock height={132} />
    </Skeleton>
  );
}

export function TestResultScreen({route, navigation}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.result.missing'});
  const query = useHistoryEntry(route.params.entryId);
  const testName = query.data && findTestName(query.data);
  if (testName) {
    return <TestResult testName={testName} entry={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} skeleton={<TestResultSkeleton />}>
        {() => (
          <EmptyState
            icon="history"
            title={t('title')}
            message={t('message')}
            actionLabel={t('action')}
            onAction={() => navigation.replace('VisionTests')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
