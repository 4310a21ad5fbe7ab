import type { VNode } from "preact";
import { stamp } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { Hand } from "../kit/hand";
import { lerp, sample } from "../kit/maths";
import { clip, metalFill, STEEL } from "../kit/paint";
import { curve, dot } from "../kit/paths";
import { arc } from "../kit/projection";
import { round, type Surface } from "../kit/surface";
import type { Vessel } from "../places/place";
import { SteelWire } from "./steel-wire";
import { WoodenHandle } from "./tool";

const RADIUS = 280;
const DEPTH = 225;
const OPENING = dot([0, -DEPTH], RADIUS, RADIUS / 2);
const BASKET = `M${-RADIUS} ${-DEPTH}a${RADIUS} ${DEPTH} 0 0 0 ${2 * RADIUS} 0a${RADIUS} ${RADIUS / 2} 0 0 1 ${-2 * RADIUS} 0`;
const WEAVE = sample(62, (share) => {
  const x = Math.round(lerp(-1.6, 1.6, share) * RADIUS);
  return `M${x - 170} -370q110 250 340 370M${x + 170} -370q-110 250-340 370`;
}).join("");

function Mesh({ d, angle }: { d: string; angle: number }): VNode {
  return (
    <g>
      <path d={d} fill={metalFill(lighten(STEEL, 0.35), angle)} fill-opacity={0.85} />
      <path
        d={WEAVE}
        clip-path={clip(d)}
        fill="none"
        stroke={dim(STEEL, 0.5)}
        stroke-opacity={0.5}
        stroke-width={1.7}
      />
    </g>
  );
}

function surfaceAt(level: number): Surface {
  return round(RADIUS * lerp(0.72, 0.98, level), {
    at: [0, -DEPTH * lerp(0.6, 1, level)],
    scale: 1.2,
  });
}

/** A fine sieve held in a right hand. The bottom of its basket is on the origin. */
export const STRAINER: Vessel = {
  kind: "vessel",
  footprint: round(RADIUS, { halfDepth: 0 }),
  rim: surfaceAt(1),
  surfaceAt,
  Back: stamp(() => (
    <g>
      <Hand pose="grip" at={[RADIUS + 250, -DEPTH - 44]} turn={-10} scale={1.15}>
        <SteelWire d="M-230-22-130-5M-230 22-130 5" width={9} />
        <WoodenHandle />
      </Hand>
      <SteelWire d={`M${-RADIUS + 6} ${-DEPTH - 24}h-44q-26 24 0 48h44`} width={9} />
      <Mesh d={OPENING} angle={180} />
      <SteelWire d={curve(arc(RADIUS, 180, 360, [0, -DEPTH]))} width={17} />
    </g>
  )),
  Front: stamp(() => (
    <g>
      <Mesh d={BASKET} angle={0} />
      <SteelWire d={curve(arc(RADIUS, 0, 180, [0, -DEPTH]))} width={19} />
    </g>
  )),
};
