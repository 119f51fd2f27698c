import {parse} from '@plussub/srt-vtt-parser';
import attempt from 'lodash/attempt';
import unescape from 'lodash/unescape';
import {FileError, pickFile, pickTextFile} from '../pickFiles';

export const MEDIA_ICONS = {audio: 'headphones', video: 'play-circle-outline'};

const MAX_RECORDING_BYTES = 500e6;
const MAX_CAPTION_BYTES = 500e3;
const RECORDING_TYPES = ['audio/*', 'video/*'];
const KINDS_BY_EXTENSION = new Map(Object.entries({mp4: 'video', m4v: 'video', m4a: 'audio', mp3: 'audio'}));
// The parser reads the colon of a setting such as "align:start" as part of the end time.
const CUE_SETTINGS_PATTERN = /(--> [\d:.]+) .*/g;
// A tag starts with a letter or is a timestamp, so "IOP <21 and >10" is text.
const CUE_TAG_PATTERN = /<\/?[a-z][^<>]*>|<[\d:]+\.\d{3}>/gi;

/** Resolves to the PickedDocument of a recording with its media `kind`, or to null if the user cancels. */
export async function pickRecording(services) {
  const file = await pickFile(services, RECORDING_TYPES, MAX_RECORDING_BYTES);
  const kind = KINDS_BY_EXTENSION.get(file?.name.split('.').at(-1).toLowerCase());
  if (file && !kind) {
    throw new FileError('notRecording');
  }
  return file && {...file, kind};
}

/** Converts WebVTT or SubRip text to the API's TranscriptCues. Throws a FileError for any other text. */
export function parseTranscript(text) {
  const {entries = []} = attempt(parse, text.trim().replace(CUE_SETTINGS_PATTERN, '$1'));
  if (entries.length === 0 || !entries.every(({from, to}) => from <= to)) {
    throw new FileError('notCaptions');
  }
  return entries
    .map((entry) => ({
      startSec: entry.from / 1000,
      endSec: entry.to / 1000,
      text: unescape(entry.text.replace(CUE_TAG_PATTERN, '')).replace(/\s+/g, ' ').trim(),
    }))
    .filter((cue) => cue.text !== '');
}

/** Resolves to the {name, cues} of a caption file, or to null if the user cancels. */
export async function pickTranscript(services) {
  const file = await pickTextFile(services, MAX_CAPTION_BYTES);
  return file && {name: file.name, cues: parseTranscript(file.text)};
}
