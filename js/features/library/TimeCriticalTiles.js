import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Grid} from '../../components/Grid';
import {Icon} from '../../components/Icon';
import {GroupLabel} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOpenTarget} from '../../components/useOpenTarget';
import {createThemedStyles, radii, spacing} from '../../theme';

const MIN_TILE_WIDTH = 136;

const TILES = [
  {name: 'chemical', itemId: 'chemical-injury', icon: 'flask-outline'},
  {name: 'compartment', itemId: 'orbital-compartment-syndrome', icon: 'content-cut'},
  {name: 'arteryOcclusion', itemId: 'central-retinal-artery-occlusion', icon: 'timer-alert-outline'},
  {name: 'angleClosure', itemId: 'acute-angle-closure-glaucoma', icon: 'gauge-full'},
  {name: 'arteritis', itemId: 'giant-cell-arteritis', icon: 'head-alert-outline'},
  {name: 'openGlobe', itemId: 'open-globe-injury', icon: 'shield-alert-outline'},
];

/** Shortcuts to the emergencies whose first steps cannot wait for a full examination. */
export function TimeCriticalTiles() {
  const {t} = useTranslation();
  const styles = useStyles();
  const openTarget = useOpenTarget();
  return (
    <View style={styles.section}>
      <GroupLabel title={t('library.onCall.timeCritical')} />
      <Grid minCellWidth={MIN_TILE_WIDTH} maxColumnCount={3}>
        {TILES.map(({name, itemId, icon}) => (
          <Touchable key={name} onPress={() => openTarget(itemId)} style={styles.tile}>
            <Icon name={icon} size={22} color="error" />
            <Text weight="semibold" color="error" style={styles.label}>
              {t(`library.onCall.tiles.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {gap: 10, marginTop: 10},
  tile: {
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.errorContainer,
  },
  label: {flex: 1, fontSize: 14, lineHeight: 18},
}));
