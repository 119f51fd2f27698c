import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {ContentColumn, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../theme';
import {MAX_QUERY_LENGTH} from '../search/parseQuery';
import {CodeSearchView} from './CodeSearchView';
import {ConvertIntroduction, ConvertView} from './ConvertView';
import {OutlineView} from './OutlineView';

export function CodesScreen() {
  const {t} = useTranslation();
  const [mode, setMode] = useState('icd10');
  const [text, setText] = useState('');
  const query = text.trim();
  const isConverting = mode === 'convert';
  const modeOptions = [
    {value: 'icd10', label: t('taxonomy.codeSystems.icd10')},
    {value: 'icd9', label: t('taxonomy.codeSystems.icd9')},
    {value: 'convert', label: t('codes.convert.title')},
  ];

  function renderBody() {
    if (isConverting) {
      return query ? <ConvertView text={query} onChangeText={setText} /> : <ConvertIntroduction onSelect={setText} />;
    }
    return query ? (
      <CodeSearchView key={mode} system={mode} text={query} onChangeSystem={setMode} />
    ) : (
      <OutlineView system={mode} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('codes.title')} />
      <ContentColumn style={styles.controls}>
        <SegmentedControl label={t('codes.mode')} options={modeOptions} value={mode} onChange={setMode} />
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('codes.placeholder')}
          leading={isConverting ? <Badge label={t('taxonomy.codeSystems.icd9')} /> : undefined}
          maxLength={MAX_QUERY_LENGTH}
        />
      </ContentColumn>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({controls: {paddingBottom: spacing.sm}});
