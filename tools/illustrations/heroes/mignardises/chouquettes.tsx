import type { VNode } from "preact";
import { CROWN, Puff } from "../../forms/choux/puff";
import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { PORCELAIN } from "../../kit/plate";
import { round, type Spot, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { PearlSugar } from "../../toppings/sweets/sugar";
import type { HeroProps } from "../hero";

const BOWL = bowlOf({ radius: 340, height: 170, inside: PORCELAIN });
const IN_THE_BOWL: Point[] = [
  [-110, -190],
  [110, -194],
  [-216, -120],
  [216, -120],
  [0, -250],
  [-86, -140],
  [92, -140],
  [-140, -30],
  [150, -30],
  [4, -34],
];
const SUGARED = { ...CROWN, at: [0, -48] as const, halfWidth: 92, halfDepth: 104, dome: 58 };
/** Above this, a chouquette has no neighbour behind it to shade. */
const HEAP_TOP = -100;
const BLOND = "#e2a656";

function Grains({ spots }: { spots: Spot[] }): VNode {
  return (
    <g>
      {spots.map(({ at }, index) => (
        <At at={at} scale={0.7 + (index % 4) * 0.14}>
          <Shadow at={[1, -1]} rx={9} ry={6} opacity={0.35} />
          <PearlSugar shape={shapeOf(index)} />
        </At>
      ))}
    </g>
  );
}

const Chouquette = stamp(({ variant }: { variant: number }) => (
  <g>
    <Puff variant={variant} colour={BLOND} />
    <Grains spots={scatterOn(SUGARED, 30, variant, 0.8)} />
  </g>
));

export default function Chouquettes({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[580, 520]}>
        <Filled vessel={BOWL} palette={palette}>
          {IN_THE_BOWL.map((at, variant) => (
            <At at={at} turn={at[0] / 12} scale={1.06}>
              {at[1] > HEAP_TOP && (
                <Glow at={[0, -44]} rx={150} ry={130} colour={browning(0.9)} opacity={1} />
              )}
              <Chouquette variant={variant % 4} />
            </At>
          ))}
        </Filled>
      </At>
      <Grains spots={scatterOn(round(130, { at: [300, 690], halfDepth: 60 }), 11, 0, 0.9)} />
      <Chouquette at={[186, 620]} variant={1} scale={1.12} />
      <Chouquette at={[410, 668]} variant={2} scale={1.12} />
    </g>
  );
}
