import type { VNode } from "preact";
import { browning, darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, along, type Point, sample, times, towards } from "../../kit/maths";
import { ballFill, lit, radial } from "../../kit/paint";
import { blob, dot, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";

export type Cream = { colour: string; seeds?: string };

type Props = {
  /** Clockwise from the right. */
  edge: readonly Point[];
  centre: Point;
  cream?: Cream;
};

const CRUMB = "#f3d594";

/** One large pocket of steam and a few small ones, as offsets and sizes within the cavity. */
const POCKETS: [offset: Point, size: number][] = [
  [[-69, 20], 0.26],
  [[-68, -12], 0.16],

  [[-48, -36], 0.12],
  [[12, 0], 0.95],
];

function Hollow({ edge, centre }: Props): VNode {
  const depth = radial(
    [
      [0, browning(0.16)],
      [0.5, browning(0.34)],
      [1, browning(0.8)],
    ],
    [0.66, 0.76],
    0.82,
  );
  const pockets = POCKETS.map(([offset, size], index) =>
    blob(wobble(edge, 7, index).map((point) => add(offset, towards(centre, point, size)))),
  );
  return (
    <Texture of="dough">
      {pockets.map((pocket) => (
        <path d={pocket} fill={depth} stroke={CRUMB} stroke-width={2.5} />
      ))}
    </Texture>
  );
}

function Filling({ edge, centre, cream: { colour, seeds } }: Required<Props>): VNode {
  const random = seeded("seeds");
  const inside = (around: number, out: number): Point => towards(centre, along(edge, around), out);
  const sweep = (from: number, length: number, out: number): Point[] =>
    sample(5, (share) => inside(from + share * length, out));
  const specks = times(60, () =>
    dot(inside(random.between(0, 1), Math.sqrt(random.between(0, 0.85))), random.between(0.4, 0.9)),
  );
  return (
    <g>
      <path
        d={blob(edge)}
        fill={ballFill(colour)}
        stroke={darken(colour, 0.35)}
        stroke-opacity={0.4}
        stroke-width={2}
      />
      <path d={taper(sweep(0.02, 0.36, 0.55), 7)} fill={darken(colour, 0.2)} fill-opacity={0.3} />
      <path d={taper(sweep(0.06, 0.32, 0.68), 4)} fill={lit(colour, 0.5)} fill-opacity={0.5} />
      <Glow at={inside(0.62, 0.35)} rx={24} opacity={0.25} />
      {seeds && <path d={specks.join("")} fill={seeds} fill-opacity={0.7} />}
      <Gloss along={sweep(0.53, 0.2, 0.7)} width={3} opacity={0.7} />
    </g>
  );
}

/** The cut face of any choux pastry: a thin wall around its cream, or around nothing. */
export function Opening({ edge, centre, cream }: Props): VNode {
  const cavity = wobble(
    edge.map((point) => towards(point, centre, 0.17)),
    3.6,
  );
  return (
    <g>
      <Texture of="crust">
        <path d={blob(edge)} fill={CRUMB} stroke={browning(0.5)} stroke-width={4} />
      </Texture>
      {cream ? (
        <Filling edge={cavity} centre={centre} cream={cream} />
      ) : (
        <Hollow edge={cavity} centre={centre} />
      )}
    </g>
  );
}
