import {useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {addMediaItem, uploadRecording} from '../../../api/editing';
import {useServices} from '../../../services/ServicesContext';
import {createFileBody} from '../pickFiles';
import {useEditorMutation} from '../useEditorRequests';

/** Returns a mutation that uploads `recording` and adds it with the form's values, and its `uploadedFraction`. */
export function useMediaPublication(options) {
  const services = useServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  // A retry sends neither the same file nor the same item twice.
  const uploadRef = useRef(null);

  async function publishRecording(api, {recording, title, summary, transcript, thumbnailKey}) {
    const {uri, kind, durationSec} = recording;
    if (uploadRef.current?.uri !== uri) {
      setUploadedFraction(0);
      const onUploadProgress = ({progress = 0}) => setUploadedFraction(progress);
      const {remoteKey} = await uploadRecording(api, await createFileBody(services, recording), {onUploadProgress});
      uploadRef.current = {uri, remoteKey, id: uuid.v4()};
    }
    const {id, remoteKey} = uploadRef.current;
    const item = {id, kind, title, summary, durationSec, remoteKey};
    return addMediaItem(api, {...item, thumbnailKey: thumbnailKey ?? undefined, transcript: transcript?.cues ?? []});
  }

  return {...useEditorMutation(publishRecording, options), uploadedFraction};
}
