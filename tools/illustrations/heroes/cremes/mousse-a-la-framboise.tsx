import type { VNode } from "preact";
import { Glass } from "../../forms/dishes/glass";
import { Pores } from "../../forms/dishes/pores";
import { CreamStratum } from "../../forms/dishes/stratum";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { leanOf } from "../../kit/variants";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { Mint } from "../../toppings/mint";
import { LooseRaspberry } from "../parts/loose-fruit";

const MOUSSE = "#e47c92";
const BALLOON = profileOf({ 0: 40, 6: 52, 44: 82, 92: 78, 128: 66 });
const LEVEL = 114;

export const RaspberryMousse = stamp(() => {
  const berries = (
    <At at={[0, -LEVEL]} scale={0.62}>
      <Glow at={[6, 6]} rx={88} colour={darken(MOUSSE, 0.45)} opacity={0.7} />
      <Mint at={[32, -42]} turn={14} scale={0.7} />
      <Raspberry at={[-4, -10]} shape={0} />
      <Raspberry at={[-36, 16]} shape={1} turn={-16} />
      <Raspberry at={[28, 20]} shape={2} turn={22} open />
    </At>
  );
  return (
    <Glass profile={BALLOON} heaped={berries}>
      <CreamStratum profile={BALLOON} from={9} to={LEVEL} colour={MOUSSE} />
      <Pores at={[0, -LEVEL]} colour={lit(MOUSSE, 0.25)} rx={63} ry={30} count={90} size={1.1} />
    </Glass>
  );
});

const LOOSE_BERRIES: Point[] = [
  [195, 610],
  [270, 680],
  [135, 690],
];

export default function MousseALaFramboise(): VNode {
  return (
    <g>
      <RaspberryMousse at={[265, 450]} scale={1.9} />
      <RaspberryMousse at={[815, 480]} scale={1.9} />
      <RaspberryMousse at={[535, 640]} scale={2.55} />
      {LOOSE_BERRIES.map((at, index) => (
        <LooseRaspberry
          at={at}
          shape={index}
          lean={leanOf(index)}
          open={index === 1}
          scale={1.35}
        />
      ))}
    </g>
  );
}
