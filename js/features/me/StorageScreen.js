import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {Card, CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {formatBytes} from '../../format/bytes';
import {useServices} from '../../services/ServicesContext';
import {radii, spacing, useTheme} from '../../theme';
import {measureStorage} from './measureStorage';

function UsageCard({categories, usedBytes, freeBytes}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card>
      <Text variant="secondary" weight="semibold" color="muted">
        {t('me.storage.used')}
      </Text>
      <Text variant="result">{formatBytes(usedBytes)}</Text>
      <View aria-hidden style={styles.bar}>
        {categories
          .filter(({byteCount}) => byteCount > 0)
          .map(({key, tone, byteCount}) => (
            <View key={key} style={[styles.segment, {flexGrow: byteCount, backgroundColor: colors[tone]}]} />
          ))}
      </View>
      <Text variant="secondary" color="muted">
        {t('me.storage.free', {size: formatBytes(freeBytes)})}
      </Text>
    </Card>
  );
}

export function StorageScreen({navigation}) {
  const {t} = useTranslation();
  const services = useServices();
  const query = useQuery({queryKey: ['storage'], queryFn: () => measureStorage(services), enabled: useIsFocused()});
  return (
    <Screen>
      <ScreenHeader title={t('me.storage.title')} />
      <QueryView query={query}>
        {(usage) => (
          <ScrollContent>
            <UsageCard {...usage} />
            <CardList>
              {usage.categories.map(({key, icon, tone, route, byteCount}) => (
                <ListRow
                  key={key}
                  icon={icon}
                  tone={tone}
                  title={t(`me.storage.categories.${key}.title`)}
                  subtitle={t(`me.storage.categories.${key}.hint`)}
                  subtitleLineCount={3}
                  trailing={<Text color="muted">{formatBytes(byteCount)}</Text>}
                  onPress={route && (() => navigation.navigate(route))}
                />
              ))}
            </CardList>
            <Text variant="secondary" color="muted">
              {t('me.storage.note')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  segment: {minWidth: 4},
});
