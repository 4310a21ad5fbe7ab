import type { VNode } from "preact";
import type { CakeSize } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { topFill, wallFill } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { Relief } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { LooseAlmonds } from "../parts/loose-nuts";
import { CutCake, Wedge } from "./parts/cut-cake";

const SIZE: CakeSize = { radius: 335, topRadius: 325, height: 92, dome: 0 };
const ICING = "#fdfbf5";
const ICING_THICKNESS = 11;
const CAKE = {
  size: SIZE,
  colour: COLOURS.doré,
  texture: "crust",
  crumb: "#f5d283",
  filling: (
    <rect y={-SIZE.height - 2} width={SIZE.topRadius} height={ICING_THICKNESS + 2} fill={ICING} />
  ),
} as const;

function Icing(): VNode {
  const edge = blob(wobble(projectAll(circle(SIZE.topRadius - 3, 40), SIZE.height), 1.6));
  return (
    <g>
      <path
        d={edge}
        transform={`translate(0 ${ICING_THICKNESS})`}
        fill={wallFill(darken(ICING, 0.04))}
      />
      <path d={edge} fill={topFill(ICING)} />
      <Relief colour={ICING} softness={7} height={5} shine={0}>
        {[90, 170, 250].map((radius) => (
          <path d={taper(arc(radius, radius, radius + 230, [0, -SIZE.height]), 26)} />
        ))}
      </Relief>
    </g>
  );
}

export default function GateauNantais(): VNode {
  return (
    <g>
      <At at={[610, 385]}>
        <Plate radius={415} />
        <CutCake {...CAKE} gap={[48, 102]}>
          <Icing />
        </CutCake>
      </At>
      <Plate at={[280, 630]} radius={235} />
      <At at={[125, 636]} scale={0.95}>
        <Wedge {...CAKE} cuts={[-16, 20]}>
          <Icing />
        </Wedge>
      </At>
      <LooseAlmonds at={[620, 665]} />
    </g>
  );
}
