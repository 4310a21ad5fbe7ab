import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Soft } from "../../../kit/light";
import { add, lerp, ORIGIN, type Point, polar, rotated, sample, times } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { lit } from "../../../kit/paint";
import { dot, polygon, taper } from "../../../kit/paths";
import { type Lie, OnFace } from "./cutout";
import { SHAPES } from "./cutter-shapes";

function leaf(from: Point, angle: number, length: number, width: number): string {
  return taper(
    sample(5, (share) => add(from, polar(length * share, angle))),
    width,
  );
}

function daisy(at: Point, radius: number): string {
  const petals = times(8, (index) =>
    leaf(add(at, polar(radius * 0.26, index * 45)), index * 45, radius * 0.74, radius * 0.32),
  );
  return petals.join("") + dot(at, radius * 0.17);
}

const BEADS = times(4, (side) =>
  times(12, (index) => dot(rotated([-78 + index * 13, 78], side * 90), 3.8)).join(""),
).join("");

const BOUGHS = sample(5, (share) =>
  [28, 152].map((angle) => leaf([0, lerp(-38, 26, share)], angle, lerp(22, 58, share), 9)).join(""),
).join("");

const MOTIFS = {
  flower: (
    <g>
      <path d={daisy(ORIGIN, 56)} />
      <path
        d={rectangle(50, 50)
          .map((corner) => dot(corner, 5))
          .join("")}
      />
    </g>
  ),
  fir: (
    <g>
      <path d={BOUGHS + dot([0, -50], 6) + dot([-42, -40], 5) + dot([42, -40], 5)} />
      <path d="M0-38V56" stroke-width={6} />
    </g>
  ),
  heart: (
    <g>
      <At scale={0.55}>
        <path d={polygon(SHAPES.heart[0])} fill="none" stroke-width={11} />
      </At>
      <path d={daisy([0, 2], 26)} />
    </g>
  ),
};

export type Motif = keyof typeof MOTIFS;

/** The picture in a springerle mould, from above, in a beaded frame 160 wide. */
function Carving({ motif, colour }: { motif: Motif; colour: string }): VNode {
  return (
    <g fill={colour} stroke={colour} stroke-width={0}>
      <path d={BEADS} />
      <path d={polygon(rectangle(67, 67))} fill="none" stroke-width={4} />
      {MOTIFS[motif]}
    </g>
  );
}

type EmbossingProps = { lie: Lie; colour: string; motif: Motif };

export function Embossing({ lie, colour, motif }: EmbossingProps): VNode {
  const passes: [Point, string][] = [
    [[2.6, 2.6], darken(colour, 0.1)],
    [[1.3, 1.2], darken(colour, 0.26)],
    [[-1.2, -2], lit(colour, 0.85)],
    [[0, -0.9], lit(colour, 0.3)],
  ];
  return (
    <Soft blur={0.5} margin={0.05}>
      {passes.map(([at, tone]) => (
        <At at={at}>
          <OnFace lie={lie}>
            <Carving motif={motif} colour={tone} />
          </OnFace>
        </At>
      ))}
    </Soft>
  );
}
