import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import noop from 'lodash/noop';
import {contentColumn, createThemedStyles, radii, spacing} from '../theme';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Text} from './Text';

/** A modal bottom sheet whose children scroll. `footer` stays pinned below them. */
export function Sheet({title, isVisible, onClose, footer, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Overlay title={title} isVisible={isVisible} onClose={onClose} style={styles.sheetOverlay}>
      <View style={[styles.sheet, {paddingBottom: bottom}]}>
        <View style={styles.sheetHeader}>
          <Text role="heading" variant="section" style={styles.sheetTitle}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheetContent}>
          {children}
        </ScrollView>
        {footer && <View style={styles.sheetFooter}>{footer}</View>}
      </View>
    </Overlay>
  );
}

/**
 * Asks before an action. The message of a destructive one names what will be lost. While isLoading it cannot be
 * canceled, because the action would still complete.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isVisible,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} isVisible={isVisible} onClose={isLoading ? noop : onCancel} style={styles.dialogOverlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
        {children}
        <View style={styles.dialogActions}>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} disabled={isLoading} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheetOverlay: {justifyContent: 'flex-end'},
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sheetHeader: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg},
  sheetTitle: {flex: 1, paddingVertical: spacing.sm},
  sheetContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  sheetFooter: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  dialogOverlay: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl},
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    marginBottom: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialogContent: {gap: spacing.md, padding: spacing.xl},
  dialogActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
}));
