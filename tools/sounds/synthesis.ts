export const SAMPLE_RATE = 16_000;
const PEAK = 0.95;
/** Rounds off the peaks, so that a small speaker sounds louder at the same volume. */
const DRIVE = 1.6;
/** A loop that does not end on silence clicks. */
const FADE_OUT_SECONDS = 0.25;

/** The level of a note, a number of seconds after it starts. */
export type Voice = (time: number) => number;

export type Score = { seconds: number; notes: { at: number; voice: Voice }[] };

/** A mono 16-bit WAV file, which both phones accept as a notification sound. */
export function renderWav(score: Score, repeats: number): Buffer {
  const once = mix(score);
  const samples = Array.from({ length: repeats }, () => once).flat();
  const loudest = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * 2);
  for (const [index, sample] of samples.entries()) {
    const level = (PEAK * Math.tanh((DRIVE * sample) / loudest)) / Math.tanh(DRIVE);
    data.writeInt16LE(Math.round(level * 0x7fff), index * 2);
  }
  return chunk("RIFF", Buffer.concat([Buffer.from("WAVE"), formatChunk(), chunk("data", data)]));
}

function mix({ seconds, notes }: Score): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const level = notes.reduce((sum, { at, voice }) => sum + (time < at ? 0 : voice(time - at)), 0);
    return level * Math.min((seconds - time) / FADE_OUT_SECONDS, 1);
  });
}

function formatChunk(): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // channels
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * 2, 8); // bytes a second
  format.writeUInt16LE(2, 12); // bytes a sample
  format.writeUInt16LE(16, 14); // bits a sample
  return chunk("fmt ", format);
}

function chunk(name: string, body: Buffer): Buffer {
  const header = Buffer.alloc(8, name);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}
