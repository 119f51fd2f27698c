import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';

/** Buttons that do what a swipe does, for screen readers and zoomed pictures. */
export function PageControls({index, pageCount, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="muted"
        label={t('atlas.viewer.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
        {t('atlas.position', {number: index + 1, total: pageCount})}
      </Text>
      <IconButton
        icon="chevron-right"
        color="muted"
        label={t('atlas.viewer.next')}
        disabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center'}});
