import type { VNode } from "preact";
import { FallenMushroom, Mushroom } from "../../forms/decorations/mushroom";
import { At, type Placement } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { projectAll } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { Holly } from "../parts/holly";

const CLUMP: Placement[] = [
  { at: [700, 440], scale: 1.35, turn: 5 },
  { at: [470, 470], scale: 1.85, turn: -2 },
  { at: [255, 530], scale: 1.25, turn: -7 },
  { at: [810, 560], scale: 0.95, turn: 6 },
  { at: [630, 610], scale: 1.35, turn: 2 },
];

/** A round of chocolate cream, combed into the rings of a tree stump. */
function ForestFloor(): VNode {
  const rings = times(12, (ring) =>
    blob(projectAll(wobble(circle(40 + ring * 30, 18), 4, ring), 22)),
  ).join("");
  return (
    <g>
      <Shadow rx={360} />
      <Cylinder radius={392} height={22} colour={COLOURS.cacao} />
      <path d={rings} fill="none" stroke={darken(COLOURS.cacao, 0.3)} stroke-width={4} />
      <path
        d={rings}
        transform="translate(0 3)"
        fill="none"
        stroke={COLOURS["chocolat au lait"]}
        stroke-width={2}
      />
    </g>
  );
}

export default function ChampignonsEnMeringue(): VNode {
  return (
    <g>
      <At at={[530, 535]}>
        <Plate radius={470} />
        <ForestFloor />
      </At>

      {CLUMP.map((placement, shape) => (
        <Mushroom {...placement} shape={shape} />
      ))}
      <FallenMushroom at={[400, 650]} scale={1.1} />
      <Holly at={[160, 660]} turn={12} />
    </g>
  );
}
