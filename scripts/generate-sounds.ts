/** Synthesises the board's two chimes into assets/sounds. */
import { mkdirSync, writeFileSync } from 'node:fs';

interface Note {
  frequencyHz: number;
  startSeconds: number;
}

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE = 22_050;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 1.1;
const PEAK_AMPLITUDE = 0.9 * 32_767;

/** The overtones of a struck bar. Higher ones are quieter and decay faster. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRate: 5 },
  { frequencyRatio: 2, gain: 0.35, decayRate: 8 },
  { frequencyRatio: 4, gain: 0.12, decayRate: 16 },
];

const CHIMES: Record<string, Note[]> = {
  // A quick rising arpeggio: C6, E6, G6.
  'new-order': [
    { frequencyHz: 1046.5, startSeconds: 0 },
    { frequencyHz: 1318.5, startSeconds: 0.13 },
    { frequencyHz: 1568, startSeconds: 0.26 },
  ],
  // A slow falling doorbell, twice: F#5, D5.
  arrival: [
    { frequencyHz: 740, startSeconds: 0 },
    { frequencyHz: 587.3, startSeconds: 0.32 },
    { frequencyHz: 740, startSeconds: 0.9 },
    { frequencyHz: 587.3, startSeconds: 1.22 },
  ],
};

function getNoteSample(note: Note, timeSeconds: number): number {
  const elapsedSeconds = Math.max(timeSeconds - note.startSeconds, 0);
  let sample = 0;
  for (const { frequencyRatio, gain, decayRate } of PARTIALS) {
    const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * elapsedSeconds;
    sample += gain * Math.exp(-decayRate * elapsedSeconds) * Math.sin(phase);
  }
  return sample * Math.min(elapsedSeconds / ATTACK_SECONDS, 1);
}

function synthesiseChime(notes: Note[]): Int16Array {
  const durationSeconds = Math.max(...notes.map((note) => note.startSeconds)) + RELEASE_SECONDS;
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteSample(note, index / SAMPLE_RATE), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(CHIMES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(synthesiseChime(notes)));
}
