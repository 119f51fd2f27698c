import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {contentColumn} from '../../../theme';

export function TestHeader({title, action, onClose}) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {...contentColumn, minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6},
  title: {flex: 1, paddingHorizontal: 8},
});
