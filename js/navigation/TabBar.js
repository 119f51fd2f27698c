import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {contentColumn, createThemedStyles, radii} from '../theme';
import {TABS} from './routes';

export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    // The tab's stack listens for this event, and returns to its first screen when the tab is already selected.
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, icon}, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(state.routes[index])}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.surface},
  tabs: {...contentColumn, flexDirection: 'row'},
  tab: {flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 7},
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
}));
