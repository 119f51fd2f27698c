// Builds the recordings and media.json in content/media/ from recordings.yaml.
// Requires ffmpeg, and Festival with the CMU SLT voice (Debian: ffmpeg, festival, festvox-us-slt-hts).
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {execa} from 'execa';
import YAML from 'yaml';
import {FRAME_RATE, renderFrames} from './frames.js';
import {synthesizeNarration} from './narration.js';

const MEDIA_DIRECTORY = 'content/media';
const FILE_EXTENSIONS = {video: 'mp4', audio: 'm4a'};
const NARRATION_NOTICE = 'Synthetic narration.';

const AUDIO_ARGUMENTS = ['-af', 'speechnorm=peak=0.8', '-c:a', 'aac', '-b:a', '56k'];
const VIDEO_ARGUMENTS = [
  ...['-vf', `scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,fps=${FRAME_RATE}`],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  // x264's output depends on its thread count.
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-profile:v', 'main', '-threads', '1'],
];
const CONTAINER_ARGUMENTS = ['-movflags', '+faststart', '-bitexact'];

/** Writes the file of a recording, and resolves to its entry of media.json. */
async function buildRecording({id, kind, title, summary, thumbnailKey = null, scenes}, workDirectory) {
  const cues = scenes.flatMap(({cues: sceneCues, ...scene}) => sceneCues.map((cue) => ({...scene, ...cue})));
  const {inputArguments, transcript} = await synthesizeNarration(cues, workDirectory);
  const {endSec} = transcript.at(-1);
  const remoteKey = `${id}.${FILE_EXTENSIONS[kind]}`;
  await execa('ffmpeg', [
    ...['-y', '-nostdin', '-loglevel', 'error', ...inputArguments],
    ...(kind === 'video' ? [...(await renderFrames(cues, transcript, workDirectory)), ...VIDEO_ARGUMENTS] : []),
    ...[...AUDIO_ARGUMENTS, ...CONTAINER_ARGUMENTS, '-t', String(endSec), path.join(MEDIA_DIRECTORY, remoteKey)],
  ]);
  const durationSec = Math.round(endSec);
  return {id, kind, title, summary: `${summary} ${NARRATION_NOTICE}`, durationSec, remoteKey, thumbnailKey, transcript};
}

const recordings = YAML.parse(fs.readFileSync(path.join(MEDIA_DIRECTORY, 'recordings.yaml'), 'utf8'));
const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'canthus-media-'));
try {
  const items = [];
  for (const recording of recordings) {
    const item = await buildRecording(recording, temporaryDirectory);
    console.log(`Built ${item.remoteKey}: ${item.durationSec} s`);
    items.push(item);
  }
  fs.writeFileSync(path.join(MEDIA_DIRECTORY, 'media.json'), `${JSON.stringify(items, null, 2)}\n`);
} finally {
  fs.rmSync(temporaryDirectory, {recursive: true});
}
