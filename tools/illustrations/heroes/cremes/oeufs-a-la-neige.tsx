import type { VNode } from "preact";
import { COUPE_TOP, ServingBowl } from "../../forms/dishes/coupe";
import { Pores } from "../../forms/dishes/pores";
import { Sheen } from "../../forms/mixtures/wet";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { seeded } from "../../kit/random";
import { pointOn } from "../../kit/surface";
import { Threads } from "../../toppings/finishes/lines";
import { COLOURS } from "../../vocabulary/colours";
import { Quenelle } from "./parts/spooned";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const CUSTARD = "#f8dc8e";
const CARAMEL = "#c9741c";
const ISLANDS: Point[] = [
  [0.02, -0.42],
  [-0.46, 0.2],
  [0.42, 0.34],
];

/** A poached white afloat, striped with caramel. */
const Island = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const drizzle = (swings: number, lean: number): Point[] =>
    sample(swings * 6, (share): Point => {
      const x = lerp(-105, 105, share);
      const swing = sin(share * swings * 360) * random.between(0.8, 1.1);
      const girth = 74 * (1 - (x / 160) ** 2) ** 0.65;
      return [x + lean * swing + random.around(4), -56 - x * 0.16 + girth * swing];
    });
  return (
    <g>
      <Glow at={[12, 4]} rx={190} ry={66} turn={-8} colour={darken(CUSTARD, 0.3)} opacity={0.85} />

      <Quenelle colour="#fffdf8" facing={-18} shine={0.1} scale={1.06} />

      <Pores at={[0, -54]} turn={-9} colour={COLOURS.blanc} rx={120} ry={62} count={120} size={2} />
      <Threads lines={[drizzle(2, -30)]} colour={lit(CARAMEL, 0.3)} width={2.8} />
      <Threads lines={[drizzle(3, 26)]} colour={CARAMEL} width={5} />
    </g>
  );
});

export default function OeufsALaNeige(): VNode {
  return (
    <At at={[540, 615]} scale={1.06}>
      <ServingBowl colour={CUSTARD}>
        <Sheen colour={CUSTARD} surface={COUPE_TOP} />
        <VanillaSeeds at={COUPE_TOP.at} rx={340} ry={165} />
        {ISLANDS.map((spot, index) => (
          <Island shape={index} at={pointOn(COUPE_TOP, spot)} />
        ))}
      </ServingBowl>
    </At>
  );
}
