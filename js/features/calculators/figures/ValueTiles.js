import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {FigureText} from './FigureText';

/** A row of {value, label, isSelected} tiles. */
export function ValueTiles({tiles}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({value, label, isSelected}) => (
        <View key={`${value} ${label}`} accessible style={[styles.tile, isSelected && styles.selected]}>
          <FigureText
            variant="body"
            weight={isSelected ? 'bold' : 'semibold'}
            color={isSelected ? 'onPrimary' : 'text'}
          >
            {value}
          </FigureText>
          <FigureText color={isSelected ? 'onPrimary' : 'muted'}>{label}</FigureText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {flexDirection: 'row', gap: spacing.xs},
  tile: {flex: 1, paddingVertical: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
  selected: {backgroundColor: colors.primary},
}));
