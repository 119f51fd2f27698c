import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme';

/** The rule source and version as a button that opens the info sheet. */
export function SourceBadge({definition, version = definition.version, onPress}) {
  const {t} = useTranslation();
  const label = t('calculators.result.source', {source: definition.details.sourceLabel, version});
  return (
    <Touchable onPress={onPress} style={styles.source}>
      <Badge icon="book-open-outline" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  source: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -10,
    paddingVertical: 10,
  },
});
