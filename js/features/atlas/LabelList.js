import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {LabelNumber} from './LabelPin';

/** The numbered findings. The selected one shows its description. */
export function LabelList({labels, selectedIndex, selectedRowRef, onSelect}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('atlas.viewer.modes.labels')}>
      {labels.map(({text, description}, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={index}
            ref={isSelected ? selectedRowRef : undefined}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.row}
          >
            <LabelNumber number={index + 1} isSelected={isSelected} />
            <View style={styles.texts}>
              <Text weight={isSelected ? 'semibold' : 'regular'}>{text}</Text>
              {isSelected && Boolean(description) && (
                <Text variant="secondary" color="muted">
                  {description}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.md, paddingVertical: 10},
  texts: {flex: 1, paddingTop: 1},
});
