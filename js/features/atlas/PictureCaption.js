import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles, radii, spacing} from '../../theme';

/** A label over the lower left corner of a picture. It grows little with the system text, so it hides no finding. */
export function PictureCaption({label}) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Text variant="caption" weight="semibold" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.xs,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
}));
