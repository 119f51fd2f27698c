import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import keyBy from 'lodash/keyBy';
import {Text} from '../../../components/Text';
import {useListEntries} from '../../../state/useListEntries';
import {radii} from '../../../theme';
import {EditorImage} from '../EditorImage';
import {describeFieldValue, getImageKey, listTargetIds} from '../items/fieldValues';

/** Returns each of `values` of the field `name` as text, with titles in place of identifiers. */
export function useFieldTexts(name, values) {
  const entries = useListEntries(values.flatMap((value) => listTargetIds(name, value))).data;
  return values.map((value) => describeFieldValue(name, value, keyBy(entries, 'targetId')));
}

/** One value of an item's field, read-only. */
export function FieldValue({name, value}) {
  const {t} = useTranslation();
  const [text] = useFieldTexts(name, [value]);
  const imageKey = getImageKey(name, value);
  if (imageKey) {
    return <EditorImage mediaKey={imageKey} label={t(`editor.fields.${name}`)} style={styles.image} />;
  }
  return <Text color={text ? 'text' : 'muted'}>{text || t('editor.diff.empty')}</Text>;
}

const styles = StyleSheet.create({image: {width: 96, height: 96, borderRadius: radii.tile}});
