import {createThemedStyles, radii} from '../../theme';
import {PhotoImage} from './PhotoImage';

/** A square crop of a gallery photo, as wide as `size` or else its parent. */
export function PhotoThumbnail({size = '100%', style, ...props}) {
  return <PhotoImage contentFit="cover" style={[useStyles().thumbnail, {width: size}, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {aspectRatio: 1, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
}));
