import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Disc, roundWall } from "../../kit/cylinder";
import { add } from "../../kit/maths";
import { metalFill } from "../../kit/paint";
import { arc } from "../../kit/projection";
import { pathOf, pointOn, raised, round, type Surface } from "../../kit/surface";
import { Table } from "../../kit/table";
import { enamelFill } from "../../places/enamel";
import { GLASS_EDGE, GLASS_FILL, GlassRod } from "../../places/glassware";
import { StickBlender } from "../../utensils/hand-mixers";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { LOW_BOX, Sunk } from "./stirring";

const BLADES = "M0-14C60-40 130-28 160 6 110-6 60 0 0 14-60 40-130 28-160-6-110 6-60 0 0-14Z";
const HUB = "#55545b";

function Lid({ rim }: { rim: Surface }): VNode {
  const lid = raised(rim, 14);
  return (
    <g>
      <path d={pathOf(lid)} fill={GLASS_FILL} fill-opacity={0.6} />
      <GlassRod d={pathOf(lid)} width={13} />
      <At at={pointOn(lid, [0.56, -0.42])}>
        <path
          d={roundWall(58, 90)}
          fill={GLASS_FILL}
          stroke={GLASS_EDGE}
          stroke-opacity={0.6}
          stroke-width={3}
        />
        <GlassRod d={pathOf(raised(round(58), 90))} width={9} />
      </At>
    </g>
  );
}

function InTheProcessor(props: SceneProps): VNode {
  const { art, top, rim } = stage(props, { centre: [500, 430], width: 800, height: 600 });
  return (
    <g>
      {art}
      <At at={top.at}>
        <path d={BLADES} fill={metalFill()} fill-opacity={0.85} />
        <path d={roundWall(32, 62, 22)} fill={enamelFill(HUB)} />
        <Disc at={[0, -62]} radius={22} fill={enamelFill(HUB, 90)} />
      </At>
      {rim && <Lid rim={rim} />}
      <Arrow along={arc(top.halfWidth * 0.76, 40, 215, top.at)} />
    </g>
  );
}

function WithTheStick(props: SceneProps): VNode {
  const { art, top } = stage(props, LOW_BOX);
  const tip = pointOn(top, [0.08, -0.12]);
  return (
    <g>
      {art}
      <Sunk subject={props.subject} at={tip} radius={62}>
        <StickBlender on={add(tip, [-4, 24])} enamel={props.palette.enamel} />
      </Sunk>
      <Arrow along={arc(top.halfWidth * 0.7, 110, 235, add(top.at, [0, -14]))} />
    </g>
  );
}

export default {
  usualPlaces: { none: "mixeur", mixture: "mixeur" },
  draw: (props) => (
    <g>
      <Table palette={props.palette} linen={props.place.name !== "mixeur"} />
      <StepTimer {...props} at={[112, 372]} />
      {props.place.name === "mixeur" ? <InTheProcessor {...props} /> : <WithTheStick {...props} />}
      <Aside ingredients={props.ingredients} palette={props.palette} />
    </g>
  ),
} satisfies Scene;
