import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { At } from "../../../kit/at";
import { dim, SHADOW } from "../../../kit/colour";
import { Disc, roundWall } from "../../../kit/cylinder";
import { Dollop } from "../../../kit/dollop";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { clip, metalFill } from "../../../kit/paint";
import { heapedSpoon } from "../../../utensils/heaped-spoon";
import type { Nozzle } from "../../../utensils/piping-bag";
import { PipingBag } from "../../../utensils/piping-bag";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { offItsStand, stage } from "../../stage";
import { bodyColour, byUtensil, isForm, lastLayer } from "../../step-facts";

const BOWL_BOX: Box = { centre: [740, 545], width: 540, height: 350 };
const NOZZLE_AT: Point = [310, 690];
const OPENING = 290;
const CUFF = "#eef0f0";

export function nozzleOf(props: SceneProps): Nozzle {
  const named = byUtensil<Nozzle>(props, {
    "douille-unie": "plain",
    "douille-cannelee": "star",
    "douille-a-saint-honore": "saint-honoré",
    "douille-a-vermicelles": "vermicelli",
    "douille-a-garnir": "filling",
  });
  const { name } = lastLayer(props);
  if (name === "vermicelles") return "vermicelli";
  return (
    named ??
    (name.startsWith("rosaces") || isForm(props, "rosaces", "serpentins") ? "star" : "plain")
  );
}

/** Held in the left hand, with its top turned down over the fingers. */
function OpenBag({ colour, nozzle }: { colour: string; nozzle: Nozzle }): VNode {
  return (
    <g>
      <Glow at={[40, 14]} rx={100} ry={22} colour={SHADOW} opacity={0.25} />
      <g clip-path={clip(`M-100 ${-OPENING}H100V20H-100Z`)}>
        <PipingBag colour={colour} nozzle={nozzle} />
      </g>
      <Hand pose="fist" at={[-4, -196]} scale={0.76} turn={-6} mirror />
      <At at={[0, 48 - OPENING]}>
        <path d={roundWall(94, 50, 86)} fill={metalFill(CUFF)} fill-opacity={0.35} />
        <path d={roundWall(94, 50, 86)} fill={CUFF} fill-opacity={0.7} />
      </At>
      <Disc
        at={[0, -OPENING]}
        radius={86}
        fill={dim(CUFF, 0.14)}
        stroke="#ffffff"
        stroke-width={4}
      />
      <Dollop at={[0, 10 - OPENING]} scale={0.72} colour={colour} />
    </g>
  );
}

/** The subject going from its bowl into a piping bag. */
export function FillingBag(props: SceneProps): VNode {
  const colour = bodyColour(props);
  return (
    <g>
      {stage(offItsStand(props), BOWL_BOX).art}
      <At at={NOZZLE_AT} scale={1.25}>
        <OpenBag colour={colour} nozzle={nozzleOf(props)} />
      </At>
      <Wielding tool={heapedSpoon(colour)} on={add(NOZZLE_AT, [26, -440])} slant={-12} scale={1} />
    </g>
  );
}
