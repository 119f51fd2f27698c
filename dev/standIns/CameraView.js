// Shows an atlas plate as the inverted image of a condensing lens.
import {useEffect, useImperativeHandle, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import plateUri from '../../content/images/atlas/plate-normal-fundus.webp';
import {getDeviceState, subscribeToDeviceState} from '../deviceState';
import {renderJpeg} from './camera';

const FRAME = {width: 900, height: 1200};
// The diameter of the lens at zoom 1, in percent of the frame's width. The frame covers the view.
const LENS_PERCENT = 33;
const SCENE_STYLE = {containerType: 'size', height: '100%', overflow: 'hidden'};

export function CameraView({ref, isActive, zoom, torchLevel, onError, style}) {
  const isInUse = useSyncExternalStore(subscribeToDeviceState, () => getDeviceState().camera === 'in use');
  useEffect(() => {
    if (isInUse) {
      onError(new Error('another app is using the camera'));
    }
  }, [isInUse, onError]);
  const filter = `brightness(${torchLevel > 0 ? 0.75 + 0.75 * torchLevel : 0.12})`;
  const imageWidth = Math.round((zoom * LENS_PERCENT * FRAME.width) / 100);
  useImperativeHandle(ref, () => ({
    captureFrame: () => renderJpeg(plateUri, {frame: FRAME, imageWidth, rotationDegrees: 180, filter}),
    focusAt() {},
  }));
  const lensStyle = {
    position: 'absolute',
    inset: '50%',
    width: `max(${LENS_PERCENT}cqw, ${(LENS_PERCENT * FRAME.width) / FRAME.height}cqh)`,
    borderRadius: '50%',
    transform: `translate(-50%, -50%) scale(${zoom}) rotate(180deg)`,
    filter,
  };
  return (
    <View style={style}>
      <div style={SCENE_STYLE}>{isActive && <img alt="Simulated fundus" src={plateUri} style={lensStyle} />}</div>
    </View>
  );
}
