import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, cos, type Point, rotated, sample, sin } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { clip, linear } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { project } from "../../kit/projection";
import { evenly, humped, plump, type Tones } from "../../kit/shading";

const FLESH = {
  raw: ["#fdf6d8", "#f6e8b0", "#e6cf86", "#d2b464"],
  baked: ["#fbe7a6", "#f2cb70", "#dc9a3e", "#a0521c"],
  caramelised: ["#f0ac48", "#cc7420", "#9a4412", "#682a0c"],
} satisfies Record<string, Tones>;

type Props = {
  /** The direction of its length on the table. At 0, its rounded back is away from the viewer. */
  facing: number;
  state: keyof typeof FLESH;
};

function bow(halfLength: number, depth: number): Point[] {
  return sample(
    9,
    (share): Point => [-halfLength * cos(share * 180), -depth * sin(share * 180) ** 1.25],
  );
}

const SLICE = { halfLength: 68, depth: 50, thickness: 4.5, slope: 0.12 };
/** Bands that darken towards the rounded edge, which catches the heat first. */
const BANDS = [0.5, 0.6, 0.69, 0.77, 0.84, 0.9];

/** A thin crescent on the origin, 136 long, its back propped up as if on its neighbour. */
export const AppleSlice = stamp(({ facing, state }: Props) => {
  const [light, body, shade, edge] = FLESH[state];
  const contour = (share: number, drop = 0): Point[] =>
    bow(SLICE.halfLength, SLICE.depth * share).map(([x, y]) =>
      project(rotated([x, y + SLICE.depth / 2], facing), SLICE.thickness - y * SLICE.slope - drop),
    );
  const band = (from: number, to: number, drop = 0): string =>
    patch(contour(to, drop), contour(from, drop).toReversed());
  return (
    <g>
      {[1.22, 1.1].map((reach) => (
        <path
          d={band(0.1, reach, SLICE.thickness + 3)}
          fill={darken(edge, 0.3)}
          fill-opacity={0.17}
        />
      ))}
      <path d={band(0.08, 1, SLICE.thickness)} fill={mix(body, shade, 0.6)} />
      <path d={band(0.08, 1)} fill={linear(evenly(light, body), 40)} />
      {BANDS.map((from) => (
        <path d={band(from, 1)} fill={shade} fill-opacity={0.15} />
      ))}
      <path d={taper(contour(0.98), 3.4, 0.6)} fill={edge} fill-opacity={0.85} />
      <Gloss along={contour(0.74).slice(2, 6)} width={1.8} opacity={0.6} />
    </g>
  );
});

const QUARTER = [...bow(62, 52), ...bow(44, -14).toReversed().slice(2, -2)].map((point) =>
  add(point, [0, 20]),
);

/** Peeled and cored, lying on the origin with its rounded back up: 124 long and 45 high. */
export const AppleQuarter = stamp(({ facing, state }: Props) => {
  const tones = FLESH[state];
  const outline = humped(turned(QUARTER, facing), () => 30);
  const facet = (depth: number, height: number): Point[] =>
    bow(56, depth).map(([x, y], index) =>
      project(rotated([x, y + 16], facing), 6 + height * sin(index * 22.5)),
    );
  return (
    <g>
      <path d={outline} fill={plump(tones)} />
      <g clip-path={clip(outline)}>
        <path
          d={taper(facet(-6, 16), 5) + taper(facet(36, 17), 4)}
          fill={tones[2]}
          fill-opacity={0.4}
        />
        <Glow at={[-12, -28]} rx={34} ry={14} turn={-12} opacity={0.35} />
        <Gloss along={facet(16, 24).slice(2, 6)} width={3} opacity={0.8} />
      </g>
    </g>
  );
});
