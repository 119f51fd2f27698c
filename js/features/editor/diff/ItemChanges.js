import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {getImageKey} from '../items/fieldValues';
import {listChangedFields} from '../items/itemValues';
import {FieldValue, useFieldTexts} from './FieldValue';
import {DiffLegend, TextDiff} from './TextDiff';

function FieldChange({name, before, after}) {
  const {t} = useTranslation();
  const [beforeText, afterText] = useFieldTexts(name, [before, after]);
  return (
    <View style={styles.field}>
      <Text role="heading" weight="semibold">
        {t(`editor.fields.${name}`)}
      </Text>
      {getImageKey(name, before ?? after) ? (
        <View style={styles.images}>
          <FieldValue name={name} value={before} />
          <Icon name="arrow-right" color="muted" />
          <FieldValue name={name} value={after} />
        </View>
      ) : (
        <TextDiff before={beforeText} after={afterText} />
      )}
    </View>
  );
}

/** Every field that differs between the ItemValues before and after. */
export function ItemChanges({before, after}) {
  const {t} = useTranslation();
  const names = listChangedFields(before, after);
  if (names.length === 0) {
    return <Notice message={t('editor.diff.none')} />;
  }
  return (
    <>
      <CardList>
        {names.map((name) => (
          <FieldChange key={name} name={name} before={before[name]} after={after[name]} />
        ))}
      </CardList>
      <DiffLegend />
    </>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14},
  images: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
