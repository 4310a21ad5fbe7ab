import type { VNode } from "preact";
import { arcOn } from "../../forms/mixtures/mixture";
import { At } from "../../kit/at";
import { Disc, roundWall } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { metalFill, radial } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { inset, pathOf, pointOn, raised, type Surface, scatterOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { enamelFill } from "../../places/enamel";
import { CAST_IRON } from "../../utensils/pan-handle";
import { SteelWire } from "../../utensils/steel-wire";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";
import { Cloth } from "./cloth";

const MIST = radial([
  [0.3, "#dfeaec", 0.12],
  [0.85, "#c9dadd", 0.5],
  [1, "#9fb5ba", 0.7],
]);

/** Glass, so that what infuses still shows through the condensation. */
function Lid({ rim }: { rim: Surface }): VNode {
  const lid = { ...raised(inset(rim, -4), 8), dome: 56 };
  const drops = scatterOn({ ...lid, hole: 0.5 }, 130)
    .map(({ at }, index) => dot(at, 2 + (index % 4)))
    .join("");
  return (
    <g>
      <path d={pathOf(lid)} fill={MIST} />
      <path d={drops} transform="translate(1 2)" fill="#7f9aa2" fill-opacity={0.35} />
      <path d={drops} fill="#ffffff" fill-opacity={0.7} />
      <Gloss along={arcOn(lid, 0.76, 170, 250)} width={11} />
      <SteelWire d={pathOf(lid)} width={20} />
      <At at={pointOn(lid, ORIGIN)}>
        <Disc radius={46} fill={metalFill()} />
        <path d={roundWall(20, 42, 44)} fill={enamelFill(CAST_IRON)} />
        <Disc at={[0, -44]} radius={48} fill={enamelFill(CAST_IRON, 60)} />
      </At>
    </g>
  );
}

function draw(props: SceneProps): VNode {
  const staged = stage(props, { ...WORK_BOX, width: 800 });
  const pan = props.place.name === "casserole" ? staged.rim : null;
  return (
    <g>
      <Table palette={props.palette} linen={pan !== null} />
      {staged.art}
      {pan ? <Lid rim={pan} /> : <Cloth over={staged} thread={props.palette.thread} />}
      <StepTimer {...props} />
    </g>
  );
}

export default { draw } satisfies Scene;
