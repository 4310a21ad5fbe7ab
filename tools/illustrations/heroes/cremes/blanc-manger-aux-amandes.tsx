import type { VNode } from "preact";
import { Jug } from "../../ingredients/containers/jug";
import { At } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { round, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { Mint } from "../../toppings/mint";
import { AlmondFlake } from "../../toppings/nuts/almond";
import type { HeroProps } from "../hero";
import { Sauce, SetCream } from "./parts/turned-out";

const COULIS = "#c21f3e";
const SIZE = { radius: 268, topRadius: 226, height: 150 };

export default function BlancMangerAuxAmandes({ palette }: HeroProps): VNode {
  const top = round(SIZE.topRadius - 30, { at: [0, -SIZE.height] });
  return (
    <g>
      <Jug at={[190, 335]} colour={palette.enamel} sauce={COULIS} scale={1.2} />
      <At at={[560, 500]}>
        <Plate radius={430} />
        <Sauce colour={COULIS} radius={345} />
        <SetCream colour="#fcf7ec" {...SIZE} />
        {scatterOn(top, 34, "almonds", 0.9).map(({ at }, index) => (
          <At at={at}>
            <Glow at={[4, 5]} rx={34} ry={15} colour={SHADOW} opacity={0.25} />
            <AlmondFlake shape={shapeOf(index)} toasted scale={1.1} />
          </At>
        ))}
        <Mint at={[-215, 120]} scale={0.8} />
        <Raspberry at={[-170, 150]} shape={0} scale={1.2} turn={-12} />
        <Raspberry at={[-100, 172]} shape={1} scale={1.15} turn={30} open />
      </At>
    </g>
  );
}
