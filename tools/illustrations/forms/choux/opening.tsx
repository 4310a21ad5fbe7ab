import type { VNode } from "preact";
import { browning, darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { along, type Point, sample, times, towards } from "../../kit/maths";
import { ballFill, clip, linear, lit } from "../../kit/paint";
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

const CRUMB = "#f9e4ae";

function Hollow({ edge, centre }: Props): VNode {
  const random = seeded("membranes");
  const membranes = times(7, (index) => {
    const [from, to] = [along(edge, index / 7), along(edge, (index / 7 + 0.26) % 1)];
    const sag = towards(towards(from, to, 0.5), centre, random.between(-0.15, 0.3));
    return taper([from, sag, to], 1.6, 7);
  }).join("");
  return (
    <g clip-path={clip(blob(edge))}>
      <Texture of="dough">
        <path
          d={blob(edge)}
          fill={linear(
            [
              [0.1, browning(0.62)],
              [0.5, browning(0.34)],
              [1, browning(0.14)],
            ],
            60,
          )}
        />
      </Texture>
      <path d={membranes} transform="translate(2 3)" fill={browning(0.7)} fill-opacity={0.3} />
      <path d={membranes} fill={CRUMB} />
    </g>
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
    2.4,
  );
  return (
    <g>
      <Texture of="sponge">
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
