import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Image} from 'expo-image';
import {Button} from '../../components/Button';
import {useImageUri} from '../../components/ContentImage';
import {IconBadge} from '../../components/IconBadge';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {LabelPin} from './LabelPin';
import {placePins} from './placePins';

function LabelPins({details, frame, inverseScale, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const pins = useMemo(() => placePins(details, frame), [details, frame]);
  return pins.map((pin, index) => (
    <LabelPin
      key={index}
      pin={pin}
      number={index + 1}
      label={t('atlas.viewer.pin', {number: index + 1, text: details.labels[index].text})}
      isSelected={index === selectedIndex}
      inverseScale={inverseScale}
      onPress={() => onSelect(index)}
    />
  ));
}

/** One page of a ZoomPager: a plate or diagram, with its pins when showsLabels. `description` is for screen readers. */
export function PlatePicture({plate, description = plate.summary, imageHeaders, showsLabels, ...pinProps}) {
  const {t} = useTranslation();
  const uri = useImageUri(plate.details.imageKey);
  const [failedUri, setFailedUri] = useState(null);
  if (uri === failedUri) {
    return (
      <View style={styles.failure}>
        <IconBadge icon="image-off-outline" tone="neutral" size={48} />
        <Text color="muted" align="center">
          {t('atlas.viewer.imageFailed')}
        </Text>
        <Button variant="tonal" isCompact label={t('common.retry')} onPress={() => setFailedUri(null)} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.picture}>
        <Image
          source={uri && {uri, headers: imageHeaders}}
          accessible
          accessibilityLabel={description}
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {showsLabels && <LabelPins details={plate.details} {...pinProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1, pointerEvents: 'none'},
  failure: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg},
});
