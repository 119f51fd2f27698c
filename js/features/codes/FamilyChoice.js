import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {OptionGrid} from '../../components/OptionGrid';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {BuilderView} from './BuilderView';
import {FlagBadge} from './CodeBadges';

/** Leads from alternative families to one billable code. A choice list of a combination has no flag of its own. */
export function FamilyChoice({families, flag, isResultPinned}) {
  const {t} = useTranslation();
  const [selectedKey, setSelectedKey] = useState();
  const hasChoice = families.length > 1;
  const family = hasChoice ? families.find(({key}) => key === selectedKey) : families[0];
  if (families.length === 0) {
    return <Notice tone="warning" message={t('codes.convert.noSuccessor')} />;
  }

  const hasTiles = hasChoice || family.candidates.length > 1;
  const warningText = [
    ...(flag === 'approximate' ? [t('codes.warnings.approximate')] : []),
    ...(family?.warnings ?? []).map(({reason, code}) => t(`codes.warnings.${reason}`, {code})),
  ].join(' ');
  const advice = t(family?.candidates.length > 1 ? 'codes.convert.chooseBelow' : 'codes.convert.checkRecord');
  const warning = warningText ? <Notice tone="warning" message={`${warningText} ${advice}`} /> : null;
  if (!hasTiles) {
    return (
      <>
        {warning ?? (flag === 'exact' && <Notice tone="success" message={t('codes.convert.exact')} />)}
        <BuilderView candidates={family.candidates} />
      </>
    );
  }

  const header = (
    <>
      <View>
        <View style={styles.headline}>
          <Text role="heading" variant={hasChoice ? 'section' : 'title'}>
            {hasChoice ? t('codes.convert.chooseOne') : family.label}
          </Text>
          {flag && <FlagBadge flag={flag} />}
        </View>
        {!hasChoice && <Text>{family.title}</Text>}
      </View>
      {hasChoice && (
        <OptionGrid
          label={t('codes.convert.chooseOne')}
          options={families.map(({key, label, title}) => ({value: key, label, description: title}))}
          value={selectedKey}
          onChange={setSelectedKey}
          columnCount={1}
        />
      )}
      {warning}
    </>
  );
  return <BuilderView candidates={family?.candidates ?? []} header={header} isResultPinned={isResultPinned} />;
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
