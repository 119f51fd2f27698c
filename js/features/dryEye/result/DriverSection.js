import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {radii, spacing, useTheme} from '../../../theme';
import {EyePairRow} from '../../calculators/form/EyePairInput';
import {listEyeValues} from '../../calculators/formulas/dryEye/measurements';
import {NEGATIVE, UNKNOWN} from '../../calculators/formulas/dryEye/status';
import {STATUS_TONES} from '../statusTones';
import {getEyeLabel} from '../text/describeFields';

function StatusCell({eye, status = UNKNOWN}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const tone = STATUS_TONES[status];
  return (
    <View accessible style={[styles.cell, {backgroundColor: colors[`${tone}Container`]}]}>
      <Text variant="caption" color={tone}>
        {getEyeLabel(eye)}
      </Text>
      <Text variant="caption" weight="semibold" color={tone} align="center">
        {t(`dryEye.drivers.statuses.${status}`)}
      </Text>
    </View>
  );
}

export function DriverSection({run: {definition, result}, onOpenTests}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const drivers = definition.ruleTable.drivers.map(({driver}) => driver);
  const [assessedDrivers, otherDrivers] = partition(drivers, (driver) =>
    listEyeValues(result.drivers, driver).some(Boolean),
  );
  const getLabel = (driver) => t(`indications.${driver}`);
  return (
    <>
      <SectionTitle title={t(result.outcome === 'dryEye' ? 'note.drivers' : 'note.findings')} />
      <CardList>
        {assessedDrivers.map((driver) => (
          <EyePairRow
            key={driver}
            label={upperFirst(getLabel(driver))}
            hasLabeledCells
            renderEye={(eye) => <StatusCell eye={eye} status={result.drivers[eye]?.[driver]} />}
          />
        ))}
        {otherDrivers.length > 0 && (
          <ListRow
            title={t('drivers.statuses.unknown')}
            subtitle={upperFirst(otherDrivers.map(getLabel).join(', '))}
            subtitleLineCount={0}
            onPress={onOpenTests}
          />
        )}
      </CardList>
      {listEyeValues(result.drivers, ...drivers).includes(NEGATIVE) && (
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t('drivers.footnote')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile},
  footnote: {marginTop: -spacing.xs, paddingHorizontal: 2},
});
