import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from '../../components/Card';
import {ChipRow} from '../../components/Chip';
import {useColumnCount} from '../../components/Grid';
import {ContentColumn} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../theme';

const MIN_SEGMENT_WIDTH = 72;

/** Switches a screen between `views`, which are keys of editor.views. It scrolls where segments would break a word. */
export function ViewSwitch({views, ...props}) {
  const {t} = useTranslation();
  const options = views.map((view) => ({value: view, label: t(`editor.views.${view}`)}));
  return useColumnCount(MIN_SEGMENT_WIDTH) < views.length ? (
    <ContentColumn hasGutter={false} style={styles.chips}>
      <ChipRow label={t('editor.view')} options={options} {...props} />
      <Divider />
    </ContentColumn>
  ) : (
    <ContentColumn style={styles.column}>
      <SegmentedControl label={t('editor.view')} options={options} {...props} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  chips: {gap: spacing.xs, paddingBottom: spacing.sm},
  column: {paddingBottom: spacing.sm},
});
