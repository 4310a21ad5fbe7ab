import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { Spread } from "../../forms/spread";
import { drawTart } from "../../forms/tarts/tart-shell";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { PORCELAIN } from "../../kit/plate";
import { arrangeOn, inset, type Spot } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { ApricotHalf } from "../../toppings/fruit/stone-fruit";
import { pastryBrush } from "../../utensils/pastry-brush";
import { Wielding } from "../../utensils/tool";
import type { HeroProps } from "../hero";

const GLAZE = "#ee9a22";
const BOWL = bowlOf({ radius: 135, height: 86, inside: PORCELAIN });

function GlazedApricot({ at }: Spot, index: number): VNode {
  return (
    <At at={at} turn={leanOf(index) / 2} scale={1.12}>
      <Glow at={[4, 8]} rx={76} ry={48} colour={browning(0.85)} opacity={0.9} />
      <ApricotHalf at={[0, 20]} shape={shapeOf(index)} roasted />
      <ellipse cy={-26} rx={50} ry={42} fill="#f2780c" fill-opacity={0.36} />
      <Gloss
        along={[
          [-46, -22],
          [-34, -50],
          [-4, -61],
        ]}
        width={5.5}
      />
      <Gloss
        along={[
          [-2, -10],
          [16, -15],
          [24, -30],
        ]}
        width={3.5}
      />
    </At>
  );
}

export default function NappageALAbricot({ palette }: HeroProps): VNode {
  const { art, top } = drawTart(
    [colourLayer("doré"), { ...colourLayer("abricot"), colour: GLAZE }],
    TART,
  );
  return (
    <g>
      <At at={[570, 500]} scale={1.08}>
        <Rack halfWidth={390} halfDepth={365} />
        {art}
        {arrangeOn(inset(top, 64), 114).map(GlazedApricot)}
      </At>
      <Wielding tool={pastryBrush(GLAZE)} on={[600, 370]} slant={-32} scale={1} />
      <At at={[170, 690]}>
        <Filled vessel={BOWL} palette={palette}>
          <Spread colour={GLAZE} surface={BOWL.surfaceAt(0.8)} />
        </Filled>
      </At>
    </g>
  );
}
