import type { VNode } from "preact";
import { At } from "../../kit/at";
import { dim } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { rectangle } from "../../kit/outlines";
import { dot, polygon } from "../../kit/paths";
import { projectAll, TILT } from "../../kit/projection";
import { inset } from "../../kit/surface";
import { enamelFill } from "../../places/enamel";
import { GLASS_EDGE, GLASS_FILL } from "../../places/glassware";
import type { SceneProps } from "../scene";
import type { Staged } from "../stage";
import { Cloth } from "./cloth";
import { Film, PLASTIC } from "./film";

function AirtightBox({ over, enamel }: { over: Staged; enamel: string }): VNode {
  const { at, shape, halfWidth, halfDepth } = inset(over.footprint, -12);
  const height = over.height + 16;
  const outline = rectangle(halfWidth, halfDepth, 44);
  const near = outline.slice(0, outline.length / 2);
  const [wall, lid] =
    shape === "round"
      ? [roundWall(halfWidth, height), dot([0, -height], halfWidth, halfWidth * TILT)]
      : [
          polygon([...projectAll(near), ...projectAll(near, height).toReversed()]),
          polygon(projectAll(outline, height)),
        ];
  return (
    <At at={at}>
      <path d={wall} fill="#dfeaee" fill-opacity={0.6} />
      <path d={wall} fill={GLASS_FILL} stroke={GLASS_EDGE} stroke-opacity={0.6} stroke-width={3} />
      <path
        d={lid}
        transform="translate(0 9)"
        fill="#dfeaee"
        fill-opacity={0.14}
        stroke={dim(enamel, 0.3)}
        stroke-width={20}
      />
      <path d={lid} fill={PLASTIC} stroke={enamelFill(enamel)} stroke-width={20} />
    </At>
  );
}

/** The box, film or cloth that the step marks, if any. */
export function Covering({ step, palette, over }: SceneProps & { over: Staged }): VNode | null {
  const marks = (id: string): boolean => step.utensilIds.includes(id);
  if (marks("film-alimentaire")) return <Film over={over} />;
  if (marks("boite-hermetique")) return <AirtightBox over={over} enamel={palette.enamel} />;
  return marks("torchon") ? <Cloth over={over} thread={palette.thread} /> : null;
}
