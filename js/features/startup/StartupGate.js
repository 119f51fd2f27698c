import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar, View} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {ErrorState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';
import {createThemedStyles, spacing, useTheme} from '../../theme';
import {restoreSession} from '../account/session';
import {prepareDatabase} from './prepareDatabase';

export const STARTUP_QUERY_KEY = 'startup';

// The size of the logo on the native launch screen, which this screen continues.
const LOGO_SIZE = 120;

function LaunchScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo size={LOGO_SIZE} />
      <View style={styles.status}>
        <Text variant="largeTitle" color="onBrand">
          {t('common.appName')}
        </Text>
        <Text color="onBrandMuted" align="center">
          {t('common.startup.preparing')}
        </Text>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
      </View>
    </View>
  );
}

/** Renders its children once the database and the session are ready. */
export function StartupGate({children}) {
  const {t} = useTranslation();
  const services = useServices();
  const {isSuccess, isError, refetch} = useQuery({
    queryKey: [STARTUP_QUERY_KEY],
    async queryFn() {
      await prepareDatabase(services);
      await restoreSession(services);
      return true;
    },
    staleTime: 'static',
  });
  if (isError) {
    return (
      <ErrorState title={t('common.startup.errorTitle')} message={t('common.startup.errorMessage')} onRetry={refetch} />
    );
  }
  return isSuccess ? children : <LaunchScreen />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand},
  status: {
    position: 'absolute',
    top: '50%',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: LOGO_SIZE / 2,
    paddingHorizontal: spacing.xl,
  },
  spinner: {marginTop: spacing.lg},
}));
