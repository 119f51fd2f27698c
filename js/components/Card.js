import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

/** An outlined surface. With onPress it is a button. */
export function Card({isPadded = true, style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

/** A card whose children are rows with a divider between them. */
export function CardList({children, ...props}) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  divider: {height: 1, backgroundColor: colors.outline},
}));
