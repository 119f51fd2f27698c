import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import noop from 'lodash/noop';
import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {ErrorBoundary} from '../../../components/ErrorBoundary';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ArticleSkeleton} from '../../../components/Skeleton';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {useContentItem} from '../../reference/useContentItems';
import {LargeType} from '../../visionTests/LargeType';
import {PatientItemView} from '../PatientItemView';
import {ExitBar} from './ExitBar';
import {PatientTest} from './PatientTest';

function PatientContent({session}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.mode'});
  const query = useContentItem(session.itemId);
  const [test, setTest] = useState(session.test);
  if (test) {
    return <PatientTest testName={test.testName} initialSettings={test.settings} onClose={() => setTest(null)} />;
  }
  return (
    <QueryView query={query} skeleton={<ArticleSkeleton />}>
      {(item) =>
        item?.patientFacing ? (
          <PatientItemView item={item} onStartTest={(testName) => setTest({testName})} />
        ) : (
          <EmptyState
            icon="file-search-outline"
            title={t('missing')}
            message={<LargeType>{t('handBack')}</LargeType>}
          />
        )
      }
    </QueryView>
  );
}

export function PatientScreen({session}) {
  const {t} = useTranslation();
  // Unhandled, the event would reach the clinician's navigator.
  useHardwareBack(true, noop);
  return (
    <Screen hasDarkHeader>
      <ExitBar />
      <ErrorBoundary renderFallback={(retry) => <ErrorState message={t('patient.mode.handBack')} onRetry={retry} />}>
        <PatientContent session={session} />
      </ErrorBoundary>
    </Screen>
  );
}
