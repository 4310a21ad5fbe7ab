import type { VNode } from "preact";
import eauDeFleurDOranger from "../../ingredients/bottles/eau-de-fleur-d-oranger";
import { FruitLeaf } from "../../ingredients/fruit/leaf";
import { OrangeBlossom } from "../../ingredients/fruit/orange-blossom";
import { stamp } from "../../kit/at";
import { type Attitude, seen } from "../../kit/attitude";
import { browning } from "../../kit/colour";
import { lerp, type Point, sample, sin, through } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { patch, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { unevenness } from "../../kit/random";
import { Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import type { HeroProps } from "../hero";

const HALF_LENGTH = 130;
/** Across its middle: up the far side, down into the slit, and over the near side. */
const HULL = {
  depths: [-32, -40, -34, -23, -14, 0, 14, 23, 34, 40, 32],
  heights: [0, 12, 28, 36, 30, 17, 30, 36, 28, 12, 0],
  heats: [0.5, 0.3, 0.34, 0.42, 0.08, 0.24, 0.08, 0.42, 0.34, 0.3, 0.5],
};

const BOAT: Skin = (u, v) => {
  const girth = Math.abs(sin(u * 180)) ** 0.8;
  const point: Point = [lerp(-1, 1, u) * HALF_LENGTH, through(HULL.depths, v) * girth];
  const heat =
    lerp(0.6, through(HULL.heats, v), Math.min(1, girth * 1.4)) + 0.05 * unevenness(point);
  return {
    at: [...point, lerp(15, through(HULL.heights, v), girth) + unevenness(point, 1)],
    colour: browning(heat),
  };
};

/** A pointed band along the top, between two distances from the keel. */
function slitOf(attitude: Attitude, far: number, near: number): string {
  const lip = (depth: number): Point[] =>
    wobble(
      sample(15, (share) => {
        const [x, , height] = BOAT(lerp(0.11, 0.89, share), 0.3).at;
        return seen([x, depth * sin(share * 180), height], attitude);
      }),
      0.5,
      depth,
    );
  return patch(lip(far), lip(near).toReversed());
}

const Navette = stamp((attitude: Attitude) => (
  <Shadowed texture="crust">
    <Sculpted skin={BOAT} facets={[32, 40]} attitude={attitude} shine={0.2} />
    <path
      d={slitOf(attitude, -15, 17)}
      fill={linear(
        [
          [0, browning(0.2)],
          [1, browning(0.02)],
        ],
        90,
      )}
      stroke={browning(0.5)}
      stroke-width={0.8}
    />
    <path d={slitOf(attitude, -2, 12)} fill={browning(0.3)} />
    <path d={slitOf(attitude, 4, 9)} fill={browning(0.66)} />
  </Shadowed>
));

export default function NavettesALaFleurDOranger({ palette }: HeroProps): VNode {
  return (
    <g>
      <eauDeFleurDOranger.Portion palette={palette} at={[150, 360]} scale={1.15} />
      <Plate at={[570, 485]} radius={440} />
      <Navette at={[520, 345]} facing={-14} tip={16} scale={1.8} />
      <Navette at={[355, 470]} facing={-36} tip={16} scale={1.8} />
      <Navette at={[790, 450]} facing={38} tip={16} scale={1.8} />
      <Navette at={[650, 625]} facing={-14} tip={16} scale={1.9} />
      <Navette at={[550, 500]} facing={-24} tip={28} rise={6} scale={2} />
      <FruitLeaf at={[160, 660]} turn={-14} scale={1.55} />
      <OrangeBlossom at={[160, 660]} scale={0.9} />
    </g>
  );
}
