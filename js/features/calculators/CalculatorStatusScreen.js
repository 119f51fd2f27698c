import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CalculatorSkeleton} from './CalculatorSkeleton';

/** The loading and error states of `query`; once it has settled, says that the 'calculator' or 'run' is missing. */
export function CalculatorStatusScreen({query, subject}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.missing'});
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} skeleton={<CalculatorSkeleton />}>
        {() => (
          <EmptyState
            icon="calculator-variant-outline"
            title={t(`${subject}.title`)}
            message={t(`${subject}.message`)}
            actionLabel={t('action')}
            onAction={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
