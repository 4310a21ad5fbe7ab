import type { TimerSound } from "@mitron/domain/services";
import { SAMPLE_RATE, type Score, type Voice } from "./synthesis";

type Overtone = [ratio: number, level: number, decaySeconds: number];

// Two close partials beat against each other, which gives a bell its shimmer.
const BELL: Overtone[] = [
  [1, 1, 0.5],
  [1.004, 0.45, 0.6],
  [2.32, 0.45, 0.25],
  [4.25, 0.2, 0.1],
  [6.63, 0.08, 0.04],
];

const CHIME_BAR: Overtone[] = [
  [1, 1, 0.45],
  [2, 0.2, 0.25],
  [4, 0.2, 0.08],
];

// In hertz. A phone's speaker gives little below 700 Hz.
const G5 = 784;
const B5 = 988;
const C6 = 1047;
const E6 = 1319;
const G6 = 1568;
const A6 = 1760;
const C7 = 2093;

export const SCORES: Record<TimerSound, Score> = {
  bell: {
    seconds: 4,
    notes: [0, 0.25, 0.5, 1.9, 2.15, 2.4].map((at) => ({ at, voice: struck(A6, BELL) })),
  },
  chime: {
    seconds: 4.2,
    notes: [...arpeggio(0, [G5, C6, E6, G6]), ...arpeggio(1.8, [C6, E6, G6, C7])],
  },
  cuckoo: {
    seconds: 4,
    notes: [0, 1.15, 2.3].flatMap((at) => [
      { at, voice: piped(B5, 0.22) },
      { at: at + 0.32, voice: piped(G5, 0.42) },
    ]),
  },
};

function arpeggio(start: number, pitches: number[]): Score["notes"] {
  return pitches.map((pitch, index) => ({
    at: start + index * 0.26,
    voice: struck(pitch, CHIME_BAR),
  }));
}

function struck(pitch: number, overtones: Overtone[]): Voice {
  return (time) =>
    Math.min(time / 0.002, 1) *
    overtones.reduce(
      (sum, [ratio, level, decay]) =>
        sum + level * Math.exp(-time / decay) * sine(pitch * ratio, time),
      0,
    );
}

/** A cuckoo clock's wooden pipe, whose pitch sags as its bellows empty. */
function piped(pitch: number, seconds: number): Voice {
  return (time) => {
    if (time >= seconds) return 0;
    const breath = Math.min(time / 0.025, 1, (seconds - time) / (seconds / 2));
    const sagged = pitch * (1 - (0.008 * time) / seconds);
    return breath * (sine(sagged, time) + 0.1 * sine(2 * sagged, time));
  };
}

/** A pitch above half the sample rate would come out as a false, lower one. */
function sine(hertz: number, time: number): number {
  return hertz >= SAMPLE_RATE / 2 ? 0 : Math.sin(2 * Math.PI * hertz * time);
}
