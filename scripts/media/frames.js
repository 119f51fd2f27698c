import fs from 'node:fs';
import path from 'node:path';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import {interpolateObject} from 'd3-interpolate';
import {calculateView, drawFrame, FRAME} from './drawFrame.js';

export const FRAME_RATE = 25;
const TRANSITION_FRAME_COUNT = 25;
const JPEG_QUALITY = 95;
const PLATE_DIRECTORY = 'content/images/atlas';

const easeInOut = (fraction) => (1 - Math.cos(Math.PI * fraction)) / 2;

function findLabel({plate, label: labelText}) {
  const labels = JSON.parse(fs.readFileSync(path.join(PLATE_DIRECTORY, `${plate}.labels.json`), 'utf8'));
  const label = labels.find(({text}) => text === labelText);
  if (!label) {
    throw new Error(`${plate} has no label "${labelText}"`);
  }
  return label;
}

async function createShot(cue) {
  const image = await loadImage(path.join(PLATE_DIRECTORY, `${cue.plate}.webp`));
  const label = cue.label ? {...findLabel(cue), marker: cue.marker} : null;
  return {plate: cue.plate, heading: cue.heading, caption: cue.text, image, label, view: calculateView(image, label)};
}

/** Returns shot at `fraction` of its transition: a pan on the same plate, or a fade from black to a new one. */
function interpolateShot(previousShot, shot, fraction) {
  const isSamePlate = previousShot?.plate === shot.plate;
  return {
    ...shot,
    view: isSamePlate ? interpolateObject(previousShot.view, shot.view)(easeInOut(fraction)) : shot.view,
    imageOpacity: previousShot && !isSamePlate ? Math.min(1, 2 * fraction) : 1,
    labelOpacity: Math.max(0, 2 * fraction - 1),
  };
}

/**
 * Renders the transition into each cue to workDirectory; its last frame is held until the cue ends.
 * Resolves to the ffmpeg input arguments of the sequence.
 */
export async function renderFrames(cues, transcript, workDirectory) {
  const canvas = createCanvas(FRAME.width, FRAME.height);
  const playlistEntries = [];
  let previousShot = null;
  for (const [cueIndex, cue] of cues.entries()) {
    const shot = await createShot(cue);
    const {startSec, endSec} = transcript[cueIndex];
    const holdSec = endSec - startSec - (TRANSITION_FRAME_COUNT - 1) / FRAME_RATE;
    for (let frameNumber = 1; frameNumber <= TRANSITION_FRAME_COUNT; frameNumber++) {
      drawFrame(canvas.getContext('2d'), interpolateShot(previousShot, shot, frameNumber / TRANSITION_FRAME_COUNT));
      const fileName = `frame-${cueIndex}-${frameNumber}.jpg`;
      fs.writeFileSync(path.join(workDirectory, fileName), await canvas.encode('jpeg', JPEG_QUALITY));
      const durationSec = frameNumber === TRANSITION_FRAME_COUNT ? holdSec : 1 / FRAME_RATE;
      playlistEntries.push(`file ${fileName}\nduration ${durationSec.toFixed(2)}`);
    }
    previousShot = shot;
  }
  const playlistPath = path.join(workDirectory, 'frames.txt');
  // The concat demuxer ignores the duration of its last entry.
  fs.writeFileSync(playlistPath, [...playlistEntries, playlistEntries.at(-1)].join('\n'));
  return ['-f', 'concat', '-i', playlistPath];
}
