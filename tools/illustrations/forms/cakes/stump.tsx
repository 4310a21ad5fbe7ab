import type { VNode } from "preact";
import { Flat, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lerp, type Point, sample, scaled } from "../../kit/maths";
import { warmed } from "../../kit/paint";
import { taper, wobble } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { onRoll, ROLL_RADIUS, RollFace } from "./sponge-roll";

const RADIUS = 72;
const HEIGHT = 62;
const BARK_LINES = sample(14, (share) =>
  wobble(
    sample(4, (up) => onEllipse(RADIUS + 10 * (1 - up), lerp(8, 172, share), [0, 4 - up * HEIGHT])),
    1.5,
    share,
  ),
);

/** What a fork leaves in the cream. */
export function Furrows({ lines, colour }: { lines: Point[][]; colour: string }): VNode {
  const strokes = (width: number): string => lines.map((points) => taper(points, width)).join("");
  return (
    <g>
      <path d={strokes(5.5)} fill={darken(colour, 0.5)} fill-opacity={0.8} />
      <path
        d={strokes(2.8)}
        transform="translate(2 3.5)"
        fill={warmed(colour, 0.6)}
        fill-opacity={0.65}
      />
    </g>
  );
}

type Props = { sponge: string; filling: string; coat?: string; furrowed: boolean };

/** An end of a roll, stood up on the origin as a sawn branch. */
export const Stump = stamp(({ sponge, filling, coat, furrowed }: Props) => (
  <g>
    <Shadow rx={RADIUS} opacity={0.5} />
    <Cylinder radius={RADIUS + 12} topRadius={RADIUS + 3} height={HEIGHT} colour={coat ?? sponge} />
    {furrowed && <Furrows lines={BARK_LINES} colour={coat ?? sponge} />}
    <Flat at={[0, -HEIGHT]} scale={RADIUS / ROLL_RADIUS}>
      <RollFace at={scaled(onRoll(0, 0), -1)} sponge={sponge} filling={filling} coat={coat} />
    </Flat>
  </g>
));
