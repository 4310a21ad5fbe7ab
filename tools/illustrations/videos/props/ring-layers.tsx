import type { VNode } from "preact";
import { Level } from "../../forms/mixtures/mixture";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { backToFront, lerp, type Point, sample, times } from "../../kit/maths";
import { wallFill } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { STRAWBERRY_SHAPES, Strawberry } from "../../toppings/fruit/strawberry";
import { route } from "../shared/motion/lines";
import { SpongeDisc } from "../shared/solids/sponge-disc";
import { RING } from "./cake-ring";

export const CREAM = "#fbf2dc";
export const BASE = 36;
export const FLOOR: Point = [0, -BASE];
export const BRIM = round(RING.radius, { at: [0, -RING.height] });
const BERRIES = times(20, (index) => onEllipse(RING.radius - 36, index * 18 - 36, FLOOR));

export const BORDER = arc(RING.radius - 76, 130, 385, [0, -BASE - 20]);

export function Fruit(): VNode {
  const berries = BERRIES.map((at, index) => ({
    at,
    shape: index % STRAWBERRY_SHAPES,
  }));
  return (
    <g>
      <SpongeDisc radius={RING.radius - 6} height={BASE} />
      {backToFront(berries).map((berry) => (
        <Strawberry {...berry} scale={0.9} />
      ))}
    </g>
  );
}

/** The cream pushed up over the fruit, from the left of the ring as far as an angle. */
export function Bank({ to }: { to: number }): VNode {
  const foot = (angle: number): Point => onEllipse(RING.radius - 110, angle, [0, -BASE - 10]);
  const lip = (angle: number): Point => onEllipse(RING.radius - 2, angle, BRIM.at);
  const angles = sample(24, (share) => lerp(150, to, share));
  const strokes = times(Math.floor((to - 150) / 16), (index) =>
    taper(route(foot(154 + index * 16), lip(158 + index * 16), -10), 7),
  );
  return (
    <g>
      <path d={patch(angles.map(foot), angles.map(lip).toReversed())} fill={wallFill(CREAM, 180)} />
      <path d={strokes.join("")} fill={darken(CREAM, 0.2)} fill-opacity={0.4} />
    </g>
  );
}

/** The second sponge, at a height above the cream. */
export function Layer({ height }: { height: number }): VNode {
  return (
    <g>
      <Level surface={BRIM} colour={CREAM} />
      <Shadow at={[0, 22 - RING.height]} rx={240} opacity={0.3} />
      <SpongeDisc at={[0, 22 - RING.height - height]} radius={260} height={22} />
    </g>
  );
}
