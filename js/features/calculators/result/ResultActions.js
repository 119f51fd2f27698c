import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useSystemActions} from '../../../components/useSystemActions';
import {spacing, useTheme} from '../../../theme';
import {Disclaimer} from './Disclaimer';

// With large text it is an icon, so that the pinned actions still take one row.
function CopyNoteButton({note}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.result'});
  const {colors} = useTheme();
  const {copyText} = useSystemActions();
  const props = {icon: 'content-copy', label: t('copyNote'), onPress: () => copyText(note, t('noteCopied'))};
  return useIsLargeText() ? (
    <IconButton color="primary" style={[styles.iconButton, {backgroundColor: colors.primaryContainer}]} {...props} />
  ) : (
    <Button variant="tonal" style={styles.button} {...props} />
  );
}

/** "Copy note", a main button and the disclaimer. `mainAction` is Button props. */
export function ResultActions({note, mainAction}) {
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <CopyNoteButton note={note} />
        <Button {...mainAction} style={[styles.button, styles.mainButton]} />
      </View>
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.md},
  iconButton: {width: 64, height: 50},
  mainButton: {flexGrow: 4},
});
