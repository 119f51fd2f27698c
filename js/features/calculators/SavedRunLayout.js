import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatDateTime} from '../../format/dates';
import {useDeleteHistoryEntry} from '../history/useHistory';
import {CalculatorInfoSheet} from './CalculatorInfoSheet';
import {ResultActions} from './result/ResultActions';
import {SourceBadge} from './result/SourceBadge';

/** The screen around a saved result: its date and version, the updated-rules notice, and its actions. */
export function SavedRunLayout({definition, entry, note, children}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.savedRun'});
  const navigation = useNavigation();
  const {mutate: deleteEntry, isPending: isDeleting} = useDeleteHistoryEntry();
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const isOutdated = definition.version > entry.version;
  const openAsNewRun = () => navigation.push('Calculator', {calculatorId: definition.id, initialInputs: entry.inputs});
  const deleteRun = () => deleteEntry(entry, {onSuccess: () => navigation.goBack()});
  return (
    <Screen>
      <ScreenHeader title={definition.name}>
        <IconButton icon="trash-can-outline" label={t('delete')} disabled={isDeleting} onPress={deleteRun} />
      </ScreenHeader>
      <ScrollContent>
        <View style={styles.metadata}>
          <Text variant="secondary" color="muted" style={styles.date}>
            {formatDateTime(entry.createdAt)}
          </Text>
          <SourceBadge definition={definition} version={entry.version} onPress={() => setIsInfoVisible(true)} />
        </View>
        {isOutdated && (
          <Notice
            tone="warning"
            icon="update"
            title={t('outdatedTitle')}
            message={t('outdatedMessage', {savedVersion: entry.version, currentVersion: definition.version})}
          />
        )}
        {children}
      </ScrollContent>
      <BottomBar>
        <ResultActions
          note={note}
          mainAction={{label: t(isOutdated ? 'recalculate' : 'editCopy'), onPress: openAsNewRun}}
        />
      </BottomBar>
      <CalculatorInfoSheet definition={definition} isVisible={isInfoVisible} onClose={() => setIsInfoVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  metadata: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingTop: 6},
  date: {flexGrow: 1, flexShrink: 1},
});
