import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../components/IconBadge';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

const RULES = [
  {key: 'privacy', icon: 'shield-account-outline', tone: 'primary'},
  {key: 'respect', icon: 'handshake-outline', tone: 'violet'},
  {key: 'judgment', icon: 'stethoscope', tone: 'info'},
  {key: 'moderation', icon: 'flag-outline', tone: 'warning'},
];

export function RulesSheet(props) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('community.rules.title')} {...props}>
      {RULES.map(({key, icon, tone}) => (
        <View key={key} style={styles.rule}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text weight="semibold">{t(`community.rules.${key}.title`)}</Text>
            <Text variant="secondary" color="muted">
              {t(`community.rules.${key}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: {flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs},
  texts: {flex: 1},
});
