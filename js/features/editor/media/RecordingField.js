import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import noop from 'lodash/noop';
import {useServices} from '../../../services/ServicesContext';
import {formatMediaFacts} from '../../media/mediaText';
import {FileField} from './FileField';
import {MEDIA_ICONS, pickRecording} from './recordings';

/** Chooses a recording. It becomes the value, with its durationSec, once the player has opened it. */
export function RecordingField({value, isMissing, onChange}) {
  const {t} = useTranslation();
  const {VideoView} = useServices();
  const [{file, isUnplayable}, setProbe] = useState({});
  const errorKey = (isUnplayable && 'editor.fileErrors.notRecording') || (isMissing && 'editor.validation.file');

  function startProbe(pickedFile) {
    onChange(null);
    setProbe({file: pickedFile});
  }

  function finishProbe(durationSec) {
    onChange({...file, durationSec: Math.max(1, Math.round(durationSec))});
    setProbe({});
  }

  return (
    <View>
      <FileField
        label={t('editor.media.file')}
        icon={MEDIA_ICONS[(value ?? file)?.kind]}
        subtitle={
          value ? formatMediaFacts({...value, bytes: value.size}) : t(file ? 'common.loading' : 'editor.media.fileHint')
        }
        value={value ?? file}
        error={errorKey && {message: t(errorKey)}}
        pickValue={pickRecording}
        onChange={startProbe}
      />
      {file && (
        <VideoView
          key={file.uri}
          uri={file.uri}
          isPlaying={false}
          rate={1}
          onLoad={finishProbe}
          onError={() => setProbe({isUnplayable: true})}
          onProgress={noop}
          onBuffer={noop}
          onInterrupt={noop}
          style={styles.probe}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({probe: {position: 'absolute', width: 1, height: 1, opacity: 0}});
