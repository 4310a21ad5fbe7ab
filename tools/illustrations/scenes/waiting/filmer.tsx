import type { VNode } from "preact";
import { At } from "../../kit/at";
import { CLEAR_PLASTIC } from "../../kit/clear-plastic";
import { SHADOW } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Glow } from "../../kit/light";
import { metalFill } from "../../kit/paint";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";
import { Film } from "./film";

const CARDBOARD = "#c39c6c";

function Roll(): VNode {
  return (
    <g>
      <Glow at={[14, 36]} rx={290} ry={34} colour={SHADOW} opacity={0.35} />
      <path
        d="M-220 20H220L200 170Q100 150 0 172T-240 160Z"
        fill={CLEAR_PLASTIC}
        stroke="#ffffff"
        stroke-opacity={0.7}
        stroke-width={2}
      />
      <rect x={-246} y={-25} width={492} height={50} rx={10} fill={metalFill(CARDBOARD, 90)} />
      <rect x={-222} y={-36} width={444} height={72} rx={12} fill={metalFill("#d8e3e6", 90)} />
      <ellipse cx={244} rx={11} ry={24} fill="#6a4c30" stroke={CARDBOARD} stroke-width={5} />
    </g>
  );
}

function draw(props: SceneProps): VNode {
  const staged = stage(props, { ...WORK_BOX, width: 780 });
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      <At at={[270, 170]} turn={-14}>
        <Roll />
      </At>
      {staged.art}
      <Film over={staged} />
      <Hand pose="flat" at={pointOn(staged.top, [0.66, -0.4])} turn={-20} scale={0.88} />
      <StepTimer {...props} />
    </g>
  );
}

export default { usualPlaces: { solid: "plan de travail" }, draw } satisfies Scene;
