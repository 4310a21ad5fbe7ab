import type { VNode } from "preact";
import type { Box, Figure } from "../../../figure";
import { movedFigure } from "../../../figure";
import { Bed } from "../../../forms/mixtures/bed";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add, ORIGIN, towards } from "../../../kit/maths";
import { lit, url, wallFill } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { pointOn } from "../../../kit/surface";
import { DIPPING_FORK } from "../../../utensils/dipping-fork";
import { GlovedHand } from "../../../utensils/gloved-hand";
import { TABLE_FORK } from "../../../utensils/stirrers";
import { Wielding } from "../../../utensils/tool";
import { plainMixture } from "../../plain-mixtures";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { isForm, lastLayer, uses, wearsGloves } from "../../step-facts";
import { aloneOf, atTheBench, onBench } from "../bench";
import { sizedAt } from "../close-up";
import { Touching, Working } from "../hands";

const BATH_BOX: Box = { centre: [430, 530], width: 600, height: 400 };
const FINISHED: Point[] = [
  [930, 1030],
  [840, 1270],
];

/** Leaves out the shadow that a piece casts on the table. */
const OPAQUE_PARTS = (
  <filter color-interpolation-filters="sRGB">
    <feComponentTransfer>
      <feFuncA type="linear" slope={4} intercept={-3} />
    </feComponentTransfer>
  </filter>
);

function upsideDown(piece: Figure): Figure {
  const art = (
    <At at={[0, -piece.height * 0.8]} turn={180}>
      <g filter={url(OPAQUE_PARTS)}>{piece.art}</g>
    </At>
  );
  return { ...piece, art };
}

/** One piece just out of the bowl and still dripping, with others set to dry. */
function Dipping({ props, piece }: { props: SceneProps; piece: Figure }): VNode {
  const { colour } = lastLayer(props);
  const { art, top } = stage({ ...props, subject: plainMixture("appareil", colour) }, BATH_BOX);
  const isLong = isForm(props, "éclairs", "bâtonnets");
  const foot = add(top.at, [30, -178]);
  const dipped = isForm(props, "choux", "éclairs") ? upsideDown(piece) : piece;
  const lifted = movedFigure(sizedAt(dipped, ORIGIN, isLong ? 170 : 92), foot);
  const landing = add(top.at, [26, 30]);
  const Holding = wearsGloves(props) ? GlovedHand : Hand;
  const isOnFork = uses(props, "fourchette-a-tremper");
  return (
    <g>
      {FINISHED.map((spot) => sizedAt(piece, spot, isLong ? 125 : 80).art)}
      {art}
      <path
        d={taper([foot, towards(foot, landing, 0.6), landing], 7, 24)}
        fill={wallFill(lit(colour, 0.15))}
      />
      {isOnFork && <Wielding tool={DIPPING_FORK} on={add(foot, [10, 8])} slant={-14} />}
      {lifted.art}
      {!isOnFork && (
        <Holding
          pose="hold"
          at={add(pointOn(lifted.footprint, [0.6, 0]), [0, -lifted.height * 0.5])}
          turn={14}
          scale={0.9}
        />
      )}
    </g>
  );
}

/** Pieces turned over in a dish of sugar, cocoa or custard. */
function Rolling({ props, piece }: { props: SceneProps; piece: Figure }): VNode {
  const { kind, colour } = lastLayer(props);
  const { art, top } = onBench({
    ...props,
    subject: kind === "colour" ? plainMixture("liquide", colour) : null,
  });
  const at = (spot: Point): Figure =>
    movedFigure(sizedAt(piece, ORIGIN, Math.min(80, top.halfWidth * 0.26)), pointOn(top, spot));
  const turned = at([0.3, 0.15]);
  return (
    <g>
      {art}
      {kind === "topping" && <Bed colour={colour} surface={top} texture="powder" />}
      {[at([-0.05, -0.5]), at([-0.58, -0.15]), turned, at([-0.25, 0.42])].map((each) => each.art)}
      {uses(props, "fourchette") ? (
        <Working tool={TABLE_FORK} on={pointOn(turned.footprint, [0.7, -0.4])} slant={-30} />
      ) : (
        <Touching pose="hold" at={add(turned.workPoint, [20, 10])} />
      )}
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  const piece = aloneOf(props);
  const isRolled = lastLayer(props).kind === "topping" || props.place.name === "plat";
  return isRolled ? (
    <Rolling props={props} piece={piece} />
  ) : (
    <Dipping props={props} piece={piece} />
  );
}

export default atTheBench(Handwork, { solid: "bol" });
