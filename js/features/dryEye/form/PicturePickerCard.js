import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ContentImage} from '../../../components/ContentImage';
import {Grid, useColumnCount} from '../../../components/Grid';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, radii, useTheme} from '../../../theme';
import {meetsCutoff, UNKNOWN} from '../../calculators/formulas/dryEye/status';
import {getMissingTestTarget} from '../state/fieldTargets';
import {useWorkup} from '../state/WorkupContext';
import {findField, formatCutoff, formatFieldLabel, getEyeLabel, listOptions} from '../text/describeFields';
import {CopyEyeAction} from './CopyEyeAction';
import {TestCard} from './TestCard';
import {useSelectValue} from './useSelectValue';

const MIN_TILE_WIDTH = 76;
const MIN_SINGLE_ROW_TILE_WIDTH = 140;

function PictureTile({mediaKey, label, description, selectedTone, onPress}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const selectedStyle = selectedTone && {
    borderColor: colors[selectedTone],
    backgroundColor: colors[`${selectedTone}Container`],
    boxShadow: `0 0 0 1px ${colors[selectedTone]}`,
  };
  return (
    <Touchable role="radio" aria-checked={Boolean(selectedTone)} onPress={onPress} style={[styles.tile, selectedStyle]}>
      <ContentImage mediaKey={mediaKey} style={description ? styles.widePicture : styles.picture} />
      <View style={styles.caption}>
        <Text variant="secondary" weight={selectedTone ? 'bold' : 'medium'} color={selectedTone} align="center">
          {label}
        </Text>
        {description && (
          <Text variant="caption" color={selectedTone ?? 'muted'} align="center">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Grades one test, an eye at a time, by the closest picture. */
export function PicturePickerCard({section, testKey}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const {definition, values, measurements, eyes, cutoffs, result, fieldTarget, openField} = useWorkup();
  const selectValue = useSelectValue();
  const [selectedEye, setSelectedEye] = useState(fieldTarget?.eye);

  const field = findField(definition, testKey);
  const options = listOptions(field);
  const rowCount = useColumnCount(MIN_SINGLE_ROW_TILE_WIDTH) >= options.length ? 1 : 2;
  const eye = eyes.includes(selectedEye) ? selectedEye : eyes[0];
  const grade = measurements[eye][testKey];
  const gradeTone = meetsCutoff(grade, cutoffs[testKey]) ? 'warning' : 'primary';
  const needsSpotCount = testKey === 'oxfordCornea' && grade !== undefined && result.markers?.[eye].cornea === UNKNOWN;

  function createEyeOption(optionEye) {
    const eyeGrade = measurements[optionEye][testKey];
    const context = meetsCutoff(eyeGrade, cutoffs[testKey]) ? 'abnormal' : undefined;
    const eyeLabel = getEyeLabel(optionEye);
    return {
      value: optionEye,
      label: eyeGrade === undefined ? eyeLabel : t('pictures.eyeGrade', {context, eye: eyeLabel, grade: eyeGrade}),
    };
  }

  const body = (
    <>
      <SegmentedControl
        label={t('pictures.eye')}
        options={eyes.map(createEyeOption)}
        value={eye}
        onChange={setSelectedEye}
      />
      <View role="radiogroup" aria-label={formatFieldLabel({label: field.label, eye})}>
        <Grid minCellWidth={MIN_TILE_WIDTH} maxColumnCount={options.length / rowCount}>
          {options.map(({value, description}) => (
            <PictureTile
              key={value}
              mediaKey={`${section.mediaKeyPrefix}-${value}-thumbnail.webp`}
              label={t('pictures.grade', {grade: value})}
              description={description}
              selectedTone={value === grade ? gradeTone : undefined}
              onPress={() => selectValue(`${eye}.${testKey}`, value === grade ? undefined : value)}
            />
          ))}
        </Grid>
      </View>
      {needsSpotCount && (
        <Notice
          message={t('pictures.needsCount', {grade})}
          actionLabel={t('pictures.count')}
          onAction={() => openField(getMissingTestTarget(`cornea.${eye}`, values))}
        />
      )}
    </>
  );
  const subtitle = `${t('pictures.instruction')} · ${t('form.gradeCutoff', {cutoff: formatCutoff(cutoffs[testKey])})}`;
  return (
    <TestCard
      title={field.label}
      subtitle={subtitle}
      body={body}
      fields={[field]}
      actions={<CopyEyeAction field={field} isInFooter />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {flexGrow: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radii.tile, overflow: 'hidden'},
  picture: {width: '100%', aspectRatio: 1.2},
  widePicture: {width: '100%', aspectRatio: 1.6},
  caption: {paddingHorizontal: 2, paddingVertical: 5},
}));
