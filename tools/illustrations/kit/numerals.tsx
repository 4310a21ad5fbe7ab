import type { VNode } from "preact";
import { At } from "./at";
import { SHADOW } from "./colour";
import type { Point } from "./maths";

// Drawn as strokes, since the fonts installed differ from one machine to the next.

const DIGIT_HEIGHT = 20;

const GLYPHS: Record<string, readonly [advance: number, path: string]> = {
  "0": [16, "M6 0C1.5 0 0 4.5 0 10S1.5 20 6 20 12 15.5 12 10 10.5 0 6 0Z"],
  "1": [12, "M.5 4 6 0V20"],
  "2": [16, "M.5 4.5C1.5-1.5 11.5-1.5 11.5 5.5 11.5 10 4 14.5 .5 20H12"],
  "3": [
    16,
    "M.8 3C3.5-1.5 11-.8 11 4.7 11 8 8 9.4 5 9.4 9 9.4 12 11 12 14.6 12 21 2.5 21.6 0 16.5",
  ],
  "4": [17, "M9.5 20V0L0 14.5H13"],
  "5": [16, "M11 0H2L1 9C5.5 5.7 12 7.5 12 13.5 12 21 2.7 21.7 .2 16.7"],
  "6": [16, "M10.5 1.5C4-2.5 0 3 0 12 0 18 3 20 6 20 14 20 14 7.7 6.3 7.7 3 7.7 .5 10 0 13"],
  "7": [15, "M0 0H11.5L4 20"],
  "8": [16, "M6 9.2C-.8 9.2-.8 0 6 0S12.8 9.2 6 9.2C-2 9.2-2 20 6 20S14 9.2 6 9.2Z"],
  "9": [16, "M1.5 18.5C8 22.5 12 17 12 8 12 2 9 0 6 0-2 0-2 12.3 5.7 12.3 9 12.3 11.5 10 12 7"],
  "°": [10, "M3 0A3 3 0 0 0 3 6 3 3 0 0 0 3 0Z"],
  C: [18, "M14 3.2C10-2.3 0-1 0 10S10 22.3 14 16.8"],
  c: [14, "M10 8.5C7 4.7 0 5.7 0 13.2S7 21.5 10 17.8"],
  g: [15, "M11 6.5V20C11 26 3.5 26.5 1 23.5M11 10C8 4 0 6 0 12.7S8 21.5 11 15.5"],
  h: [15, "M.5 0V20M.5 11.5C2.5 5 10.5 4.7 10.5 11V20"],
  i: [6, "M1 6.8V20M1 1V1.1"],
  j: [8, "M3 6.8V22Q3 25 0 25M3 1V1.1"],
  m: [22, "M.5 6.6V20M.5 11C2 5.2 9 5 9 10.5V20M9 11C10.5 5.2 17.5 5 17.5 10.5V20"],
  n: [15, "M.5 6.6V20M.5 11.5C2.5 5 10.5 4.7 10.5 11V20"],
  s: [14, "M9.3 8.3C7 5.3 .7 6 .7 9.7 .7 14 10 12 10 16.5 10 20.7 2.3 21 .2 17.7"],
  "-": [12, "M0 11H8"],
  ":": [6, "M1 6V6.1M1 15V15.1"],
  ",": [6, "M1.5 19 .3 23"],
  " ": [8, ""],
};

const GAP = 4;

type Props = { text: string; at: Point; height: number; colour?: string };

/** A temperature, a time or a size, such as "180 °C" or "1 h 30", centred on a point. */
export function Numerals({ text, at, height, colour = SHADOW }: Props): VNode {
  const letters: VNode[] = [];
  let width = 0;
  for (const letter of text) {
    const glyph = GLYPHS[letter];
    if (!glyph) throw new Error(`The numerals have no "${letter}" to write "${text}"`);
    letters.push(<path d={glyph[1]} transform={`translate(${width})`} />);
    width += glyph[0];
  }
  return (
    <At at={at} scale={height / DIGIT_HEIGHT}>
      <g
        transform={`translate(${(GAP - width) / 2} ${-DIGIT_HEIGHT / 2})`}
        fill="none"
        stroke={colour}
        stroke-width={2.6}
      >
        {letters}
      </g>
    </At>
  );
}
