import type { VNode } from "preact";
import type { Box } from "../../../figure";
import appareil from "../../../forms/mixtures/appareil";
import { Stream } from "../../../forms/mixtures/falling";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import { TRIANGLE } from "../../../utensils/scrapers";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { bodyColour } from "../../step-facts";
import { atTheBench } from "../bench";
import { Motion } from "../hands";

const BELOW: Box = { centre: [500, 590], width: 760, height: 380 };
const MOULD: Point = [500, 250];
const LANDINGS: Point[] = [
  [-0.36, -0.3],
  [0.3, -0.36],
  [-0.7, 0.05],
  [0.68, 0],
  [-0.04, 0.3],
];

function Upturning(props: SceneProps): VNode {
  const { subject } = props;
  const mould = subject?.form.kind === "solid" && subject.form.drawUpturned?.(subject.layers);
  if (!mould) throw new Error('"vider" needs a form that sets in a mould, such as "bonbons"');
  const { art, top } = stage({ ...props, subject: { ...subject, form: appareil } }, BELOW);
  return (
    <g>
      {art}
      {LANDINGS.map((spot) => pointOn(top, spot)).map((to) => (
        <Stream from={[to[0], MOULD[1]]} to={to} colour={bodyColour(props)} width={20} />
      ))}
      <At at={MOULD} turn={-5}>
        <At scale={0.68}>{mould.art}</At>
        <Hand pose="hold" at={[-262, 0]} turn={-14} scale={0.9} mirror />
        <Wielding tool={TRIANGLE} on={[282, -10]} slant={-8} scale={0.7} />
        <Motion from={[310, 90]} by={[120, 0]} bothWays />
      </At>
    </g>
  );
}

export default atTheBench(Upturning, { solid: "cul-de-poule" });
