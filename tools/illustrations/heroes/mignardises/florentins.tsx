import type { VNode } from "preact";
import { BakedFlake } from "../../forms/petits-fours/baked-flake";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "../../forms/petits-fours/biscuit";
import { At, stamp } from "../../kit/at";
import { type Attitude, seen } from "../../kit/attitude";
import { Gloss, Glow } from "../../kit/light";
import { lerp, polar, sample } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import type { Vertex } from "../../kit/space";
import { inTurn, shapeOf } from "../../kit/variants";
import { CandiedFruit, OrangePeel } from "../../toppings/fruit/candied-fruit";
import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { BakedIn } from "./parts/baked-in";

const SOLE: BiscuitShape = {
  halfWidth: 92,
  halfDepth: 92,
  reaches: [0.97, 1, 0.97, 0.9, 0],
  heights: [0, 4, 9, 9, 9],
  heats: [0],
  lumps: 0.5,
};
const CARAMEL: BiscuitShape = {
  ...SOLE,
  halfWidth: 90,
  halfDepth: 90,
  heats: [0.78, 0.7, 0.68, 0.62, 0.5],
  lumps: 2,
};
const FRUITS = ["orange", "cherry", "orange"] as const;
const UPPER: Vertex = [0, 0, 7];

const FruitSide = stamp(({ variant, ...attitude }: BiscuitProps) => (
  <g>
    <Biscuit {...attitude} shape={SOLE} colour={COLOURS["chocolat noir"]} texture="dough" />
    <At at={seen(UPPER, attitude)}>
      <Biscuit {...attitude} variant={variant} shape={CARAMEL} shine={0.5}>
        <BakedIn
          count={42}
          radius={86}
          size={0.8}
          variant={variant}
          piece={(index) => <BakedFlake heat={0.14 + (index % 4) * 0.08} />}
        />
        <BakedIn
          count={15}
          radius={86}
          size={0.4}
          variant={variant}
          piece={(index) => (
            <CandiedFruit at={[0, 14]} fruit={inTurn(FRUITS, index)} shape={shapeOf(index)} />
          )}
        />
        <BakedIn
          count={22}
          radius={84}
          variant={variant}
          piece={() => (
            <Gloss
              along={[
                [-5, 1],
                [0, -1],
                [5, 1],
              ]}
              width={1.4}
            />
          )}
        />
      </Biscuit>
    </At>
  </g>
));

const ChocolateSide = stamp((attitude: Attitude) => (
  <g>
    <Biscuit
      {...attitude}
      shape={{ ...CARAMEL, halfWidth: 96, halfDepth: 96, heats: [0.42] }}
      texture="craggy"
    />
    <At at={seen(UPPER, attitude)}>
      <Biscuit
        {...attitude}
        shape={{ ...SOLE, heights: [0, 3, 6, 6, 6], lumps: 0 }}
        colour={COLOURS["chocolat noir"]}
        texture="dough"
        shine={0.2}
      >
        <Glow at={[-24, -24]} rx={66} ry={26} turn={-38} opacity={0.3} />
        <Gloss
          along={sample(6, (share) => polar(84, lerp(170, 255, share)))}
          width={2.4}
          opacity={0.7}
        />
      </Biscuit>
    </At>
  </g>
));

export default function Florentins(): VNode {
  return (
    <g>
      <Plate at={[540, 470]} radius={460} />
      <ChocolateSide at={[400, 365]} tip={6} scale={1.55} />
      <FruitSide at={[655, 355]} tip={12} scale={1.6} variant={1} />
      <FruitSide at={[290, 485]} tip={10} scale={1.6} variant={2} />
      <ChocolateSide at={[785, 500]} tip={8} scale={1.6} />
      <FruitSide at={[540, 535]} tip={16} rise={3} scale={1.85} />
      <OrangePeel at={[170, 690]} facing={15} />
      <Cherry at={[120, 660]} candied />
    </g>
  );
}
