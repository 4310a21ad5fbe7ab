import type { VNode } from "preact";
import { DoughRope } from "../../../forms/doughs/dough-rope";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Dollop } from "../../../kit/dollop";
import type { Point } from "../../../kit/maths";
import { add, clamp, pointAt, polar, sample } from "../../../kit/maths";
import { onEllipse } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import { Piping } from "../../../utensils/piping-bag";
import type { FormName } from "../../../vocabulary/forms";
import type { SceneProps } from "../../scene";
import type { Staged } from "../../stage";
import { isForm, lastLayer } from "../../step-facts";
import { atTheBench, onBench, partWay } from "../bench";
import { FillingBag, nozzleOf } from "./filling-bag";

/** Piped in a line, with the bag held low. */
const DRAWN_OUT: FormName[] = ["éclairs", "doigts", "bâtonnets"];
const CORD = 30;

/** Flat rounds are filled with one cord, from the middle outwards. */
function Spiral(props: SceneProps): VNode {
  const { colour } = lastLayer(props);
  const { art } = onBench(props, 0);
  const { top } = onBench(props, props.subject?.layers.length === 1 ? 1 : 0);
  const reach = top.halfWidth * 0.72;
  const turns = Math.round(reach / (CORD * 1.35));
  const spine = sample(turns * 12 + 1, (share) =>
    onEllipse(reach * share, share * turns * 360, add(top.at, [0, -CORD / 2])),
  );
  return (
    <g>
      {art}
      <Disc at={add(top.at, [0, -CORD / 3])} radius={reach - CORD} fill={darken(colour, 0.18)} />
      <DoughRope spine={spine} width={CORD} colour={colour} />
      <Piping
        on={add(pointAt(spine, spine.length), [2, -8])}
        lean={14}
        colour={colour}
        nozzle="plain"
      />
    </g>
  );
}

function nozzleOver(props: SceneProps, { top, workPoint }: Staged): Point {
  if (isForm(props, ...DRAWN_OUT)) return pointOn(top, [0.9, 0]);
  return isForm(props, "gâteau", "charlotte") ? pointOn(top, polar(0.84, 50)) : workPoint;
}

function Dressing(props: SceneProps): VNode {
  const layer = lastLayer(props);
  const staged = onBench(props, partWay(props, 0.55));
  const { art, top } = staged;
  const workPoint = nozzleOver(props, staged);
  const Swirl = layer.kind === "topping" ? layer.Piece : undefined;
  const rise = layer.kind === "topping" && Swirl ? layer.height * top.scale * 0.8 : 14;
  return (
    <g>
      {art}
      {Swirl ? (
        <At at={workPoint} scale={top.scale}>
          <Swirl variant={0} />
        </At>
      ) : (
        <Dollop at={workPoint} scale={0.24} colour={layer.colour} />
      )}
      <Piping
        on={add(workPoint, [2, -rise])}
        lean={isForm(props, ...DRAWN_OUT) ? 42 : leanOver(workPoint)}
        colour={layer.colour}
        nozzle={nozzleOf(props)}
      />
    </g>
  );
}

/** The higher the work, the more the bag leans, which keeps the hand in the picture. */
function leanOver([, y]: Point): number {
  return clamp((500 - y) * 0.3, 14, 58);
}

function Handwork(props: SceneProps): VNode {
  if (props.subject?.form.kind === "mixture") return <FillingBag {...props} />;
  const isSpiral =
    isForm(props, "tarte", "tarte fine", "entremets") &&
    props.place.kind === "support" &&
    lastLayer(props).kind === "colour";
  return isSpiral ? <Spiral {...props} /> : <Dressing {...props} />;
}

export default atTheBench(Handwork);
