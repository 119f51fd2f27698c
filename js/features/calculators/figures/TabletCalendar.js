import times from 'lodash/times';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {FigureText} from './FigureText';

/** A week of {label, tabletCount, description}. */
export function TabletCalendar({days, caption}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.week}>
        {days.map(({label, tabletCount, description}) => (
          <View key={label} accessible role="img" aria-label={description} style={styles.day}>
            <FigureText>{label}</FigureText>
            <View style={styles.tablets}>
              {times(tabletCount, (index) => (
                <View key={index} style={styles.tablet} />
              ))}
            </View>
            <FigureText isEmphasized>{tabletCount}</FigureText>
          </View>
        ))}
      </View>
      <FigureText align="left">{caption}</FigureText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: {flexDirection: 'row', gap: spacing.xs},
  day: {flex: 1, gap: 2, paddingVertical: 6, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
  tablets: {flexGrow: 1, minHeight: 24, alignItems: 'center', justifyContent: 'center', gap: 3},
  tablet: {width: 22, height: 9, borderRadius: radii.round, backgroundColor: colors.primary},
}));
