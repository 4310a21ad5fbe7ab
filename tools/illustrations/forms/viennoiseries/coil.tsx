import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Soft } from "../../kit/light";
import { lerp, type Point, polar, sample, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { project, TILT } from "../../kit/projection";
import { extruded, oval } from "../../kit/silhouettes";
import { type Bake, isRaw, shadeOf, toneOf } from "./bake";
import { Crust } from "./crust";
import { slivers } from "./lamination";

/** A slice of a rolled dough, spiral up. Its middle stands `rise` above its rim. */
export type CoilShape = { radius: number; height: number; rise: number; turns: number };

/** From the middle at 0 to the rim at 1. `outwards` is in turns: the filling lies at -0.5. */
export function onCoil(
  { radius, height, rise, turns }: CoilShape,
  share: number,
  outwards = 0,
): Point {
  const pitch = radius / (turns + 0.02);
  // The last turn closes on itself, as the tail is tucked under.
  const reach = Math.min(share * turns + 0.2, turns - 0.25) + outwards;
  return project(
    polar(Math.max(0, reach) * pitch, (share - 1) * turns * 360 + 20),
    height + rise * (1 - share ** 2),
  );
}

type Props = { spiral: CoilShape; bake: Bake; filling: string };

const HALF_WIDTH = 0.29;

export function Coil({ spiral, bake, filling }: Props): VNode {
  const { radius, height, rise, turns } = spiral;
  const track = (outwards: number): Point[] =>
    sample(Math.round(turns * 30), (share) => onCoil(spiral, share, outwards));
  const ribbon = [...track(HALF_WIDTH), ...track(-HALF_WIDTH).toReversed()];
  const ridge = times(3, (step) => polygon(shifted(ribbon, [0, -step * 3]))).join("");
  const leaves = (offset: number, width: number): string =>
    sample(3, (share) =>
      slivers(shifted(track(lerp(-0.2, 0.16, share) + offset), [0, -4]), width, share + offset),
    ).join("");
  return (
    <g>
      <Crust
        d={extruded(
          oval({ rx: radius, ry: radius * TILT }),
          [0, -height],
          (share) => 0.95 + share * 0.27 - share ** 2 * 0.22,
        )}
        bake={bake}
        depth={20}
        paleFoot={0.6}
      />
      <Disc
        at={[0, -height - rise * 0.25]}
        radius={radius * 0.9}
        fill={radial([
          [0.5, filling],
          [1, darken(filling, 0.12)],
        ])}
      />
      <Soft blur={2.5}>
        <path d={polygon(shifted(ribbon, [2, 4]))} fill={shadeOf(bake)} fill-opacity={0.35} />
      </Soft>
      <Crust d={ridge} bake={bake} depth={7} paleFoot={1.1} />
      <path d={leaves(0, 2.8)} fill={toneOf(bake, 0.15)} fill-opacity={0.75} />
      <path d={leaves(0.06, 2)} fill={shadeOf(bake)} fill-opacity={isRaw(bake) ? 0.2 : 0.5} />
    </g>
  );
}
