import type { VNode } from "preact";
import { alongCake, type CakeLie } from "../../forms/cakes/lengthwise";
import { onRoll, ROLL_RADIUS, SpongeRoll } from "../../forms/cakes/sponge-roll";
import { Furrows, Stump } from "../../forms/cakes/stump";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { Mushroom } from "../../forms/decorations/mushroom";
import { At } from "../../kit/at";
import { lerp, type Point, sample, sin, times } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { Holly } from "../parts/holly";

const LIE: CakeLie = { halfLength: 290, turn: -36 };
const BARK = "#64391f";
const ROLL = { sponge: "#e9b866", filling: BARK, coat: BARK };

function onBark(station: number, degrees: number): Point {
  return alongCake(LIE, station, onRoll(ROLL_RADIUS, degrees));
}

function trunkFurrows(): Point[][] {
  const random = seeded("bark");
  return times(66, (index) => {
    const from = [-0.97, random.between(-0.55, -0.25), 0.2][index % 3] ?? 0;
    const angle = lerp(244, 408, index / 66);
    return sample(9, (share) => {
      const station = from + share * 0.8;
      return onBark(station, angle + 3 * sin(station * 400 + angle * 3) + random.around(0.7));
    });
  });
}

export default function BucheRoulee(): VNode {
  return (
    <g>
      <Plate at={[535, 515]} radius={470} />
      <At at={[540, 526]} scale={1.08}>
        <SpongeRoll lie={LIE} {...ROLL} />
        <Furrows lines={trunkFurrows()} colour={BARK} />
        <SugarVeil at={onBark(0, 284)} turn={-20} rx={220} ry={44} thickness={0.42} />
        <Stump {...ROLL} furrowed at={onBark(0.5, 298)} />
        <Stump {...ROLL} furrowed at={onBark(-0.25, 366)} turn={112} scale={0.98} />
        <Mushroom at={onBark(-0.62, 284)} shape={1} scale={0.62} />
        <Mushroom at={onBark(-0.38, 312)} shape={2} scale={0.46} />
        <Holly at={onBark(0.06, 318)} scale={0.66} turn={-14} />
      </At>

      <Mushroom at={[815, 570]} shape={3} scale={0.8} />
      <Mushroom at={[735, 622]} shape={4} scale={0.58} />
      <Mushroom at={[165, 560]} shape={0} scale={0.6} />
    </g>
  );
}
