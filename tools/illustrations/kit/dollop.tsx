import { stamp } from "./at";
import { darken } from "./colour";
import { Gloss, Glow } from "./light";
import type { Point } from "./maths";
import { lit, radial } from "./paint";

const COILS: { shape: string; gloss: Point[]; foot: Point; reach: number }[] = [
  {
    shape: "M-96-2C-98-26-60-44-6-46 50-48 96-32 97-8 98 20 52 38-4 38-56 38-94 22-96-2Z",
    gloss: [
      [-86, -4],
      [-72, 10],
      [-44, 19],
    ],
    foot: [8, 12],
    reach: 116,
  },
  {
    shape: "M-70-22C-72-42-40-58 0-62 36-66 68-58 71-38 74-12 34 8-10 8-44 8-68-4-70-22Z",
    gloss: [
      [-61, -27],
      [-52, -15],
      [-28, -9],
    ],
    foot: [5, -10],
    reach: 88,
  },
  {
    shape:
      "M-43-46C-44-64-18-72-4-84 3-90 5-98 1-106 22-100 28-86 33-76 38-68 45-64 44-54 42-36 16-25-10-26-30-27-42-34-43-46Z",
    gloss: [
      [-34, -48],
      [-22, -62],
      [-2, -76],
      [8, -90],
    ],
    foot: [5, -36],
    reach: 60,
  },
];

/** A soft coil of cream with a curled tip, 200 wide and 106 high, centred on its origin. */
export const Dollop = stamp(({ colour }: { colour: string }) => {
  const fill = radial(
    [
      [0, lit(colour, 0.4)],
      [0.6, colour],
      [1, darken(colour, 0.13)],
    ],
    [0.34, 0.4],
    0.72,
  );
  return (
    <g>
      {COILS.map(({ shape, gloss, foot, reach }) => (
        <g>
          <Glow at={foot} rx={reach} ry={reach * 0.36} colour={darken(colour, 0.3)} opacity={0.9} />
          <path d={shape} fill={fill} />
          <Gloss along={gloss} width={2.6} opacity={0.75} />
        </g>
      ))}
    </g>
  );
});
