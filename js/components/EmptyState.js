import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {createThemedStyles, radii, spacing, useTheme} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const SHORT_WINDOW_HEIGHT = 640;

/** Fills its parent with an icon, what is missing, and the action that fixes it. */
export function EmptyState({icon, tone = 'primary', title, message, actionLabel, onAction, children}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View
        style={[styles.outerCircle, isShortWindow && styles.smallCircle, {backgroundColor: colors[`${tone}Container`]}]}
      >
        <View style={styles.innerCircle}>
          <Icon name={icon} size={38} color={tone} />
        </View>
      </View>
      <Text role="heading" variant="title" weight="semibold" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {onAction && <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

/** Shows the userMessage of error where it has one. */
export function ErrorState({error, title, message, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('common.error.title')}
      message={message ?? error?.userMessage ?? t('common.error.message')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl},
  outerCircle: {padding: spacing.xl, borderRadius: radii.round},
  smallCircle: {marginTop: -spacing.md, padding: spacing.xs},
  innerCircle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  title: {maxWidth: '100%', marginTop: spacing.xs, fontSize: 20},
  message: {maxWidth: 320},
  action: {marginTop: spacing.xs},
}));
