import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useSystemActions} from '../../../components/useSystemActions';
import {spacing} from '../../../theme';
import {Disclaimer} from './Disclaimer';

/** "Copy note", a main button and the disclaimer. `mainAction` is Button props, such as useSaveAction returns. */
export function ResultActions({note, mainAction}) {
  const {t} = useTranslation();
  const {copyText} = useSystemActions();
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('calculators.result.copyNote')}
          onPress={() => copyText(note, t('calculators.result.noteCopied'))}
          style={styles.button}
        />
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
  mainButton: {flexGrow: 4},
});
