import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/baked";
import { alongCake, type Lie } from "../../forms/cakes/lengthwise";
import { onRoll, ROLL_RADIUS, RollFace, SpongeRoll } from "../../forms/cakes/sponge-roll";
import { Mushroom } from "../../forms/decorations/mushroom";
import { At, Flat, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lerp, type Point, sample, scaled, sin, times } from "../../kit/maths";
import { taper, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Holly } from "../decoration/parts/holly";

const LIE: Lie = { halfLength: 290, turn: -36 };
const BARK = "#64391f";
const ROLL = { sponge: "#e9b866", filling: BARK, coat: BARK };
const STUMP = { radius: 72, height: 62 };

function onBark(station: number, degrees: number): Point {
  return alongCake(LIE, station, onRoll(ROLL_RADIUS, degrees));
}

/** What a fork leaves in the cream. */
function Furrows({ lines }: { lines: Point[][] }): VNode {
  const strokes = (width: number): string => lines.map((points) => taper(points, width)).join("");
  return (
    <g>
      <path d={strokes(5.5)} fill={darken(BARK, 0.5)} fill-opacity={0.8} />
      <path d={strokes(2.8)} transform="translate(2 3.5)" fill="#b07c54" fill-opacity={0.65} />
    </g>
  );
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

/** An end of the roll, stood up as a sawn branch. */
const Stump = stamp(() => {
  const { radius, height } = STUMP;
  const lines = sample(14, (share) =>
    wobble(
      sample(4, (up) =>
        onEllipse(radius + 10 * (1 - up), lerp(8, 172, share), [0, 4 - up * height]),
      ),
      1.5,
      share,
    ),
  );
  return (
    <g>
      <Shadow rx={radius} opacity={0.5} />
      <Cylinder radius={radius + 12} topRadius={radius + 3} height={height} colour={BARK} />
      <Furrows lines={lines} />
      <Flat at={[0, -height]} scale={radius / ROLL_RADIUS}>
        <RollFace at={scaled(onRoll(0, 0), -1)} {...ROLL} />
      </Flat>
    </g>
  );
});

export default function BucheRoulee(): VNode {
  return (
    <g>
      <Plate at={[535, 515]} radius={470} />
      <At at={[540, 526]} scale={1.08}>
        <SpongeRoll lie={LIE} {...ROLL} />
        <Furrows lines={trunkFurrows()} />
        <SugarVeil at={onBark(0, 284)} turn={-20} rx={220} ry={44} thickness={0.42} />
        <Stump at={onBark(0.5, 298)} />
        <Stump at={onBark(-0.25, 366)} turn={112} scale={0.98} />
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
