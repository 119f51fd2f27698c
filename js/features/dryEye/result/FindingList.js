import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {getEyeLabel} from '../text/describeFields';
import {formatTriage} from '../text/describeResult';
import {listFindings} from '../text/listFindings';
import {CutoffScale, ScaleMarker} from './CutoffScale';

const LEGEND_MARKER_SIZE = 10;

function Reading({reading: {eye, text, isAbnormal}, scale, hasLegend}) {
  const {t} = useTranslation();
  const label = compact([eye && getEyeLabel(eye), text]).join(' ');
  const arrowIcon = scale?.isLowAbnormal ? 'arrow-down' : 'arrow-up';
  return (
    <View
      accessible
      role="img"
      aria-label={isAbnormal ? t('dryEye.form.abnormal', {label}) : label}
      style={styles.reading}
    >
      {hasLegend && <ScaleMarker eye={eye} size={LEGEND_MARKER_SIZE} />}
      {eye && (
        <Text variant="caption" weight="medium" color="muted">
          {getEyeLabel(eye)}
        </Text>
      )}
      <Text weight="bold" color={isAbnormal ? 'warning' : 'text'}>
        {text}
      </Text>
      {isAbnormal && <Icon name={scale ? arrowIcon : 'alert-outline'} size={14} color="warning" />}
    </View>
  );
}

function FindingRow({finding: {label, detail, cutoffText, scale, readings}}) {
  const {t} = useTranslation();
  const caption = compact([detail, cutoffText && t('dryEye.result.cutoff', {cutoff: cutoffText})]).join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.readings}>
          {readings.map((reading) => (
            <Reading
              key={String(reading.eye)}
              reading={reading}
              scale={scale}
              hasLegend={Boolean(scale) && readings.length > 1}
            />
          ))}
        </View>
      </View>
      {scale && <CutoffScale {...scale} readings={readings} />}
      {caption !== '' && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Each entered test beside its cut-off, followed by the triage findings. */
export function FindingList({run}) {
  const {t} = useTranslation();
  const findings = listFindings(run);
  const hasTriageFindings = run.inputs.triageFindings?.length > 0;
  if (findings.length === 0 && !hasTriageFindings) {
    return null;
  }
  return (
    <CardList>
      {findings.map((finding) => (
        <FindingRow key={finding.label} finding={finding} />
      ))}
      {hasTriageFindings && (
        <FindingRow finding={{label: t('dryEye.note.history'), detail: upperFirst(formatTriage(run)), readings: []}} />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: 14, paddingVertical: 10},
  heading: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm},
  label: {flexShrink: 1},
  readings: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 10},
  reading: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
