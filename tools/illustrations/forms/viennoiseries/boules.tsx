import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At, type Placement, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Shadow, Soft } from "../../kit/light";
import { ballFill } from "../../kit/paint";
import { blob, curve, wobble } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { oval } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, isRaw } from "./bake";
import { Bun } from "./bun";
import { Crust, SHELTERED } from "./crust";
import { garnished } from "./garnished";

const RADIUS = 180;

const Ball = stamp(({ bake }: BakeProps) => (
  <g>
    <Shadow at={[0, -8]} rx={RADIUS * 0.92} />
    <Bun at={[0, -42]} radius={RADIUS} height={160} bake={bake} />
  </g>
));

/** Fried on both sides, with a pale belt where it floated. It is 360 wide. */
export const Beignet = stamp(({ bake }: BakeProps) => (
  <g>
    <Shadow at={[0, -8]} rx={RADIUS * 0.92} />
    <Crust
      d={blob(oval({ at: [0, -56], rx: RADIUS, ry: 134, roundness: 0.92 }))}
      bake={{ ...bake, shine: 0.25 }}
      depth={44}
      paleFoot={-0.4}
    >
      <Soft blur={7}>
        <path
          d={curve(wobble(arc(RADIUS + 10, 0, 180, [0, -78]), 2.5))}
          fill="none"
          stroke={SHELTERED}
          stroke-opacity={0.88}
          stroke-width={36}
        />
      </Soft>
    </Crust>
  </g>
));

const DROP = "M-30-6C-28-26 22-28 30-8 36 6 22 12 18 24 14 42-10 42-11 22-12 12-32 10-30-6Z";

/** Jam welling out of the hole that the nozzle left. */
export function JamDrop({ colour, ...placement }: Placement & { colour: string }): VNode {
  return (
    <At {...placement}>
      <path
        d={DROP}
        fill={ballFill(colour)}
        stroke={darken(colour, 0.3)}
        stroke-opacity={0.4}
        stroke-width={5}
      />
      <Gloss
        along={[
          [-21, -4],
          [-12, -13],
          [4, -14],
        ]}
        width={4}
      />
    </At>
  );
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const bake = bakeOf(layers);
  const [, jam] = coloursOf(layers);
  const art = (
    <g>
      {isRaw(bake) ? <Ball bake={bake} /> : <Beignet bake={bake} />}
      {jam && <JamDrop at={[70, 4]} colour={jam.colour} />}
    </g>
  );
  const top = round(RADIUS * 0.88, { at: [0, -84], dome: 50 });
  return garnished(
    { art, footprint: round(RADIUS), height: 150, top, scale: 0.62 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
