import {useKeepAwake} from 'expo-keep-awake';

// On Android, deactivation rejects once the activity has been destroyed.
const OPTIONS = {suppressDeactivateWarnings: true};

export function KeepAwake() {
  // Without a tag, each instance holds its own lock.
  useKeepAwake(undefined, OPTIONS);
  return null;
}
