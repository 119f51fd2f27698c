import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ContentColumn} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../theme';

/** Switches a screen between `views`, which are keys of editor.views. */
export function ViewSwitch({views, ...props}) {
  const {t} = useTranslation();
  const options = views.map((view) => ({value: view, label: t(`editor.views.${view}`)}));
  return (
    <ContentColumn style={styles.column}>
      <SegmentedControl label={t('editor.view')} options={options} {...props} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({column: {paddingBottom: spacing.sm}});
