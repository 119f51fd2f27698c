import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {spacing} from '../../../theme';
import {AmslerGrid} from './AmslerGrid';

const CELL_SIZE = 12.5;

export function AmslerMap({inputs: {fields, marks}}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.amsler'});
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('grid', {count: marks.length})}>
        <AmslerGrid fields={fields} marks={marks} cellSize={CELL_SIZE} />
      </View>
      {marks.length > 0 && (
        <View style={styles.legend}>
          <Badge tone="warning" icon="tilde" label={t('tools.wavy')} />
          <Badge tone="error" icon="close" label={t('tools.missing')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}, legend: {flexDirection: 'row', gap: spacing.sm}});
