import type { VNode } from "preact";
import { coloursOf } from "../../../forms/layers";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { taper } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { Relief } from "../../../kit/texture";
import { offsetSpatula, paletteKnife } from "../../../utensils/palette-knife";
import { TRIANGLE } from "../../../utensils/scrapers";
import { SKEWER } from "../../../utensils/skewer";
import { TABLE_FORK, TABLESPOON } from "../../../utensils/stirrers";
import type { Tool } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { byUtensil, isForm, lastLayer, layersOf } from "../../step-facts";
import { atTheBench, onBench, partWay } from "../bench";
import { Motion, Working } from "../hands";

/** Wider than this, a surface has room for the tracks of the blade. */
const BROAD = 150;

function toolOf(props: SceneProps, colour: string): Tool {
  const named = byUtensil(props, {
    palette: paletteKnife(colour),
    triangle: TRIANGLE,
    cuillere: TABLESPOON,
    fourchette: TABLE_FORK,
    "pique-en-bois": SKEWER,
  });
  return named ?? (isForm(props, "bonbons") ? TRIANGLE : offsetSpatula(colour));
}

/** The wave that a blade pushes ahead of it, and the ridges that it leaves. */
function Tracks({ at, reach, colour }: { at: Point; reach: number; colour: string }): VNode {
  return (
    <Relief colour={colour} softness={5}>
      <path d={taper(arc(reach * 0.42, 50, 215, at), 26)} />
      <path d={taper(arc(reach * 0.66, 95, 250, at), 13)} fill-opacity={0.7} />
      <path d={taper(arc(reach * 0.56, -60, 70, add(at, [-30, 0])), 12)} fill-opacity={0.6} />
    </Relief>
  );
}

export default atTheBench((props) => {
  const spread = coloursOf(layersOf(props)).at(-1);
  const { colour, kind } = lastLayer(props);
  const tool = toolOf(props, spread?.colour ?? colour);
  const isScraped = tool === TRIANGLE;
  const { art, top, ...staged } = onBench(
    props,
    kind === "colour" && !isScraped ? partWay(props, 0.62) : 1,
  );
  const workPoint = isScraped ? top.at : staged.workPoint;
  return (
    <>
      {art}
      {spread && !isScraped && top.halfDepth > BROAD && (
        <Tracks
          at={workPoint}
          reach={Math.min(top.halfWidth, top.halfDepth)}
          colour={spread.colour}
        />
      )}
      <Working tool={tool} on={workPoint} slant={-17} />
      <Motion from={add(workPoint, [-150, -64])} by={[220, -34]} bow={22} bothWays />
    </>
  );
});
