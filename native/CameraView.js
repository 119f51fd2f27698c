import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import clamp from 'lodash/clamp';

// CameraX rejects a zoom, torch or focus request that a newer request, or the end of the session, has canceled.
function ignoreCanceledRequest() {}

function applyTorchLevel(controller, level) {
  const {supportsTorchStrength, minTorchStrength, maxTorchStrength} = controller.device;
  if (level > 0 && supportsTorchStrength) {
    return controller.enableTorchWithStrength(clamp(level * maxTorchStrength, minTorchStrength, maxTorchStrength));
  }
  return controller.setTorchMode(level > 0 ? 'on' : 'off');
}

// On Android a request for a strength turns the torch on in a second step, which would undo a later request to turn it
// off. So each request waits for the previous one, and is dropped if the level has changed again by then.
function useTorchLevel(controller, level) {
  const lastRequestRef = useRef(Promise.resolve());
  useEffect(() => {
    let isCurrent = true;
    lastRequestRef.current = lastRequestRef.current
      .then(() => isCurrent && controller?.device.hasTorch && applyTorchLevel(controller, level))
      .catch(ignoreCanceledRequest);
    return () => {
      isCurrent = false;
    };
  }, [controller, level]);
}

export function CameraView({ref, isActive, zoom, torchLevel, onError, style}) {
  // The library replaces its handle whenever its controller changes.
  const [handle, setHandle] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const controller = isRunning ? handle?.controller : undefined;

  useTorchLevel(controller, torchLevel);

  // The library's zoom prop would report each canceled request to onError.
  useEffect(() => {
    controller?.setZoom(clamp(zoom, controller.minZoom, controller.maxZoom)).catch(ignoreCanceledRequest);
  }, [controller, zoom]);

  useImperativeHandle(ref, () => ({
    async captureFrame() {
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
      return encodeURI(`file://${filePath}`);
    },
    focusAt(point) {
      if (controller?.device.supportsFocusMetering) {
        // Continuous focus would drift from the aerial image to the rim of the condensing lens.
        handle
          .focusTo(point, {adaptiveness: 'locked', modes: ['AF'], autoResetAfter: null})
          .catch(ignoreCanceledRequest);
      }
    },
  }));

  return (
    <Camera
      ref={setHandle}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // A photo has the orientation of the preview, also when the phone is held flat above a supine patient.
      orientationSource="interface"
      // Android's default SurfaceView ignores the rotation of its parent.
      implementationMode="compatible"
      resizeMode="cover"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
