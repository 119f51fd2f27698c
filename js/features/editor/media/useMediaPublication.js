import {useEffect, useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {addMediaItem, uploadRecording} from '../../../api/editing';
import {useServices} from '../../../services/ServicesContext';
import {createFileBody} from '../pickFiles';
import {useEditorMutation} from '../useEditorRequests';

/**
 * Returns a mutation that uploads `recording` and adds it with the form's values, and its `uploadedFraction`. Unmounting
 * aborts the upload.
 */
export function useMediaPublication(options) {
  const services = useServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  // A retry sends neither the same file nor the same item twice.
  const uploadRef = useRef(null);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadFile(api, recording) {
    setUploadedFraction(0);
    abortControllerRef.current = new AbortController();
    const {remoteKey} = await uploadRecording(api, await createFileBody(services, recording), {
      signal: abortControllerRef.current.signal,
      onUploadProgress: ({progress = 0}) => setUploadedFraction(progress),
    });
    return {uri: recording.uri, remoteKey, id: uuid.v4()};
  }

  async function publishRecording(api, {recording, title, summary, transcript, thumbnailKey}) {
    const {uri, kind, durationSec} = recording;
    if (uploadRef.current?.uri !== uri) {
      uploadRef.current = await uploadFile(api, recording);
    }
    const {id, remoteKey} = uploadRef.current;
    const item = {id, kind, title, summary, durationSec, remoteKey};
    return addMediaItem(api, {...item, thumbnailKey: thumbnailKey ?? undefined, transcript: transcript?.cues ?? []});
  }

  return {...useEditorMutation(publishRecording, options), uploadedFraction};
}
