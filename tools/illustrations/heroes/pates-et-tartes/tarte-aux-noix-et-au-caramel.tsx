import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, backToFront, type Point } from "../../kit/maths";
import { leanOf, shapeOf } from "../../kit/variants";
import { Chunk } from "../../toppings/chunk";
import { spotsAround } from "../../toppings/laying";
import { Walnut } from "../../toppings/nuts/walnut";
import type { HeroProps } from "../hero";
import { type Cuts, clearOf, Opened } from "../parts/cutaway";
import { EnamelPlate } from "../parts/enamel-plate";
import { filledTart, fillingTop, throughFilling } from "./parts/filled-tart";
import { SunkenNuts } from "./parts/sunken-nuts";

const SOFT_CARAMEL = "#9a4a14";
const GAP: Cuts = [36, 108];
const TOP = fillingTop(TART);
const LOOSE: Point[] = [
  [-372, 176],
  [-296, 206],
];

const WALNUT_TART = filledTart({
  size: TART,
  crust: browning(0.34),
  filling: SOFT_CARAMEL,
  finish: <SunkenNuts radius={TOP.halfWidth} colour={SOFT_CARAMEL} nut="#c47c30" count={130} />,
  inside: (
    <g>
      {throughFilling(TART, 6).map((at, index) => (
        <Chunk
          at={add(at, [0, 10])}
          colour="#dcb074"
          shape={shapeOf(index)}
          turn={leanOf(index)}
          scale={0.85}
          rough
        />
      ))}
    </g>
  ),
});

export default function TarteAuxNoixEtAuCaramel({ palette }: HeroProps): VNode {
  return (
    <At at={[548, 456]} scale={1.14}>
      <EnamelPlate radius={400} colour={palette.enamel} />
      <Opened pastry={WALNUT_TART} cuts={GAP} />
      {backToFront(clearOf(GAP, spotsAround(TOP, 0.79, 12), 0.1)).map(({ at }, index) => (
        <At at={at}>
          <Glow at={[4, 6]} rx={62} ry={36} colour={browning(1)} opacity={0.85} />
          <Walnut at={[0, -10]} turn={leanOf(index) / 2} scale={1.05} />
        </At>
      ))}
      {LOOSE.map((at, index) => (
        <At at={at}>
          <Shadow at={[0, 16]} rx={40} ry={18} />
          <Walnut turn={leanOf(index)} />
        </At>
      ))}
    </At>
  );
}
