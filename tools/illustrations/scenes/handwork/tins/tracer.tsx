import type { VNode } from "preact";
import { polar } from "../../../kit/maths";
import { Plate } from "../../../kit/plate";
import { inset, pathOf, pointOn, round } from "../../../kit/surface";
import { GRAPHITE, PENCIL } from "../../../utensils/pencil";
import type { SceneProps } from "../../scene";
import { atTheBench, onBench, uses } from "../bench";
import { Working } from "../hands";
import { Tracing } from "./tracing";

const MARGIN = 50;

/** A rectangle measured with the frame, or else a circle around a plate. */
function OneOutline(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isRectangle = uses(props, "cadre-a-patisserie");
  const outline = isRectangle ? inset(top, MARGIN) : round(top.halfDepth - MARGIN, { at: top.at });
  return (
    <g>
      {art}
      <path d={pathOf(outline)} fill="none" stroke={GRAPHITE} stroke-width={4} />
      {!isRectangle && <Plate at={top.at} radius={outline.halfWidth - 30} />}
      <Working
        tool={PENCIL}
        on={pointOn(outline, isRectangle ? [0.3, 1] : polar(1, 40))}
        slant={-42}
      />
    </g>
  );
}

function Gesture(props: SceneProps): VNode {
  return uses(props, "cercle-a-entremets", "emporte-piece") ? (
    <Tracing {...props} />
  ) : (
    <OneOutline {...props} />
  );
}

export default atTheBench(Gesture, { none: "papier" });
