import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { CastShadow, Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import type { TextureName } from "../../kit/texture";

// Food stands at the origin of each of these.

export const SLATE = "#474d55";
const THICKNESS = 14;

type SlabProps = { outline: Point[]; colour: string; texture?: TextureName };

function Slab({ outline, colour, texture }: SlabProps): VNode {
  return (
    <At at={[0, THICKNESS]}>
      <CastShadow d={polygon(projectAll(outline))} />
      <Prism outline={outline} bands={[{ colour, height: THICKNESS, texture }]} />
    </At>
  );
}

type PlatterProps = { halfWidth: number; halfDepth: number; facing: number; colour: string };

/** Smooth, with round corners. */
export const Platter = stamp(({ halfWidth, halfDepth, facing, colour }: PlatterProps) => (
  <Slab outline={turned(rectangle(halfWidth, halfDepth, 90), facing)} colour={colour} />
));

/** Riven and square-cut, 800 long. */
export const Slate = stamp(({ facing }: { facing: number }) => (
  <g>
    <Slab outline={turned(rectangle(400, 250, 14), facing)} colour={SLATE} texture="dough" />
    <Glow at={[-150, THICKNESS]} rx={230} ry={80} turn={facing / 2} opacity={0.12} />
  </g>
));
