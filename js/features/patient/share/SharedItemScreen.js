import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ArticleSkeleton} from '../../../components/Skeleton';
import {spacing} from '../../../theme';
import {LargeType} from '../../visionTests/LargeType';
import {PatientItemView} from '../PatientItemView';
import {useSharedItem} from './useShareLinks';

const HTTP_GONE = 410;

function RefusedLink({isExpired}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.shared'});
  return (
    <EmptyState
      icon={isExpired ? 'clock-outline' : 'link-variant-off'}
      tone="warning"
      title={t(isExpired ? 'expired' : 'unavailable')}
      message={<LargeType>{t('askForNewLink')}</LargeType>}
    >
      <Notice tone="error" message={<LargeType>{t('urgentHelp')}</LargeType>} style={styles.notice} />
    </EmptyState>
  );
}

/** What a share link opens on the patient's own phone. */
export function SharedItemScreen({route, navigation}) {
  const {t} = useTranslation();
  const query = useSharedItem(route.params.token);
  const startTest = (testName) => navigation.navigate('VisionTestSetup', {testName});
  return (
    <Screen>
      <ScreenHeader title={t('patient.shared.title')} />
      {query.isError && !query.error.isRetryable ? (
        <RefusedLink isExpired={query.error.status === HTTP_GONE} />
      ) : (
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {({item}) => <PatientItemView item={item} onStartTest={startTest} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({notice: {width: '100%', maxWidth: 420, marginTop: spacing.sm}});
