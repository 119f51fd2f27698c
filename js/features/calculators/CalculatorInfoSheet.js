import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Notice} from '../../components/Notice';
import {GroupLabel} from '../../components/SectionTitle';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {findListEntries} from '../../database/listEntries';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {spacing} from '../../theme';

function BulletList({items}) {
  return items.map((item) => (
    <View key={item} style={styles.item}>
      <Text aria-hidden color="primary">
        •
      </Text>
      <Text style={styles.itemText}>{item}</Text>
    </View>
  ));
}

function RelatedItems({itemIds, onOpen}) {
  const {t} = useTranslation();
  const {data: entries} = useReferenceQuery(['calculatorRelatedItems', itemIds], (database) =>
    findListEntries(database, itemIds),
  );
  if (!entries?.length) {
    return null;
  }
  return (
    <>
      <GroupLabel title={t('calculators.info.related')} />
      <CardList>
        {entries.map((entry) => (
          <EntryRow key={entry.targetId} entry={entry} onPress={() => onOpen(entry.targetId)} />
        ))}
      </CardList>
    </>
  );
}

/** When to use a calculator, its pitfalls, and its source with what is unconfirmed in it. */
export function CalculatorInfoSheet({definition, isVisible, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.info'});
  const openTarget = useOpenTarget();
  const {whenToUse, pitfalls, caveats, relatedItemIds} = definition.details;

  function openRelatedItem(itemId) {
    onClose();
    openTarget(itemId);
  }

  return (
    <Sheet title={definition.name} isVisible={isVisible} onClose={onClose}>
      <GroupLabel title={t('whenToUse')} />
      <Text>{whenToUse}</Text>
      <GroupLabel title={t('pitfalls')} />
      <BulletList items={pitfalls} />
      <GroupLabel title={t('source', {version: definition.version})} />
      <Text selectable>{definition.sourceNote}</Text>
      {caveats.map((caveat) => (
        <Notice key={caveat} tone="warning" icon="help-circle-outline" message={caveat} />
      ))}
      <Text variant="secondary" color="muted">
        {t('reviewStatus')}
      </Text>
      <RelatedItems itemIds={relatedItemIds} onOpen={openRelatedItem} />
    </Sheet>
  );
}

const styles = StyleSheet.create({item: {flexDirection: 'row', gap: spacing.sm}, itemText: {flex: 1}});
