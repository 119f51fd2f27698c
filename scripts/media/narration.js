import fs from 'node:fs';
import path from 'node:path';
import {execa} from 'execa';
import YAML from 'yaml';

const VOICE = 'cmu_us_slt_arctic_hts';
const LEADING_SILENCE_MS = 250;
const MIN_TRAILING_SILENCE_MS = 200;
// Cue durations are multiples of this, so that each is a whole number of video frames.
const TIME_STEP_MS = 100;
const SAMPLE_RATE = 32000;
const BYTES_PER_MS = (2 * SAMPLE_RATE) / 1000;

const pronunciations = YAML.parse(fs.readFileSync(new URL('pronunciations.yaml', import.meta.url), 'utf8'));

function createFestivalScript(utterances) {
  return [
    `(voice_${VOICE})`,
    ...Object.entries(pronunciations).map(
      ([word, phones]) => `(lex.add.entry (list "${word}" nil (lex.syllabify.phstress '(${phones}))))`,
    ),
    ...utterances.map(
      ({text, filePath}) => `(utt.save.wave (SynthText ${JSON.stringify(text)}) ${JSON.stringify(filePath)} 'raw)`,
    ),
  ].join('\n');
}

function padWithSilence(samples) {
  const durationMs = LEADING_SILENCE_MS + samples.length / BYTES_PER_MS + MIN_TRAILING_SILENCE_MS;
  const paddedSamples = Buffer.alloc(Math.ceil(durationMs / TIME_STEP_MS) * TIME_STEP_MS * BYTES_PER_MS);
  samples.copy(paddedSamples, LEADING_SILENCE_MS * BYTES_PER_MS);
  return paddedSamples;
}

/** Speaks cues into one file in workDirectory. Resolves to its ffmpeg input arguments and the timed transcript. */
export async function synthesizeNarration(cues, workDirectory) {
  const utterances = cues.map((cue, index) => ({
    text: cue.speech ?? cue.text,
    filePath: path.join(workDirectory, `cue-${index}.pcm`),
  }));
  const scriptPath = path.join(workDirectory, 'narration.scm');
  fs.writeFileSync(scriptPath, createFestivalScript(utterances));
  await execa('festival', ['--batch', scriptPath]);

  const segments = utterances.map(({filePath}) => padWithSilence(fs.readFileSync(filePath)));
  const narrationPath = path.join(workDirectory, 'narration.pcm');
  fs.writeFileSync(narrationPath, Buffer.concat(segments));

  let elapsedMs = 0;
  const transcript = cues.map(({text}, index) => {
    const startSec = elapsedMs / 1000;
    elapsedMs += segments[index].length / BYTES_PER_MS;
    return {startSec, endSec: elapsedMs / 1000, text};
  });
  return {inputArguments: ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', narrationPath], transcript};
}
