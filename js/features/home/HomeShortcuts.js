import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/Card';
import {Grid} from '../../components/Grid';
import {IconBadge} from '../../components/IconBadge';
import {Text} from '../../components/Text';
import {KIND_APPEARANCES, spacing, URGENCY_APPEARANCES} from '../../theme';

const MIN_SHORTCUT_WIDTH = 62;

const SHORTCUTS = [
  {name: 'dryEye', route: ['Calculator', {calculatorId: 'dryEye'}], icon: 'water-outline', tone: 'primary'},
  {name: 'atlas', route: ['Atlas'], ...KIND_APPEARANCES.atlas},
  {name: 'codes', route: ['Codes'], ...KIND_APPEARANCES.code},
  {name: 'onCall', route: ['OnCall'], ...URGENCY_APPEARANCES.emergency},
];

export function HomeShortcuts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Grid minCellWidth={MIN_SHORTCUT_WIDTH} maxColumnCount={SHORTCUTS.length}>
      {SHORTCUTS.map(({name, route, icon, tone}) => (
        <Card key={name} isPadded={false} onPress={() => navigation.navigate(...route)} style={styles.shortcut}>
          <IconBadge icon={icon} tone={tone} />
          <Text variant="secondary" weight="semibold" align="center">
            {t(`home.shortcuts.${name}`)}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({shortcut: {flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.md}});
