import type { VNode } from "preact";
import { TartTin } from "../../forms/tarts/tart-shell";
import { FLUTED_TART } from "../../forms/tarts/tarte";
import quetsche from "../../ingredients/fruit/quetsche";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { dot } from "../../kit/paths";
import { arrangeOn, inset, raised, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { QuetscheHalf } from "../../toppings/fruit/stone-fruit";
import type { HeroProps } from "../hero";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const PLUM_JUICE = "#701630";
const TOP = fillingTop(FLUTED_TART);

export default function TarteAuxQuetsches({ palette }: HeroProps): VNode {
  const sugar = scatterOn(raised(inset(TOP, 40), 44), 600, "cinnamon sugar", 1.5);
  return (
    <g>
      <At at={[550, 468]} scale={1.12}>
        <Rack at={[0, -14]} halfWidth={400} halfDepth={390} />
        <WholeTart size={FLUTED_TART} filling={PLUM_JUICE} />
        <TartTin {...FLUTED_TART} height={FLUTED_TART.height - 8} />
        {arrangeOn({ ...inset(TOP, 38), dome: 14 }, 72).map(({ at }, index) => (
          <At at={at}>
            <Glow at={[4, -14]} rx={56} ry={48} colour={darken(PLUM_JUICE, 0.3)} opacity={0.8} />
            <QuetscheHalf
              at={[0, 12]}
              shape={shapeOf(index)}
              turn={at[0] / 11 + leanOf(index) / 4}
              roasted
            />
          </At>
        ))}
        <path d={sugar.map(({ at }) => dot(at, 1.2)).join("")} fill="#f6dfb8" fill-opacity={0.8} />
      </At>
      <quetsche.Portion at={[150, 684]} palette={palette} />
      <CinnamonStick at={[350, 716]} turn={6} scale={0.9} />
    </g>
  );
}
