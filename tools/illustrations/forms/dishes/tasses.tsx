import type { ComponentChildren, VNode } from "preact";
import { type Figure, movedFigure } from "../../figure";
import { Stripe } from "../../ingredients/containers/pot";
import { mix, SHADOW } from "../../kit/colour";
import { ORIGIN } from "../../kit/maths";
import { Plate, PORCELAIN } from "../../kit/plate";
import { mouthOf, profileOf } from "../../kit/profile";
import { raised, round } from "../../kit/surface";
import type { DrawnLayer } from "../layers";
import { LayersOn } from "../spread";
import { Crock } from "./crock";
import { servingsOf } from "./servings";

const CUP = profileOf({ 0: 42, 8: 58, 46: 84, 96: 90 });
const ZOOM = 2.4;
const HANDLE = "M205-190C330-230 330-60 160-62";
const SAUCER_RADIUS = 300;
const SERVING_SCALE = 0.5;

/** The level of a drink, from the mouth of its cup. */
export const DRINK = round(204, { at: [0, 20] });

/** A large cup on its saucer. What it holds is drawn from its mouth. */
export function BreakfastCup({ children }: { children: ComponentChildren }): VNode {
  return (
    <g>
      <Plate radius={SAUCER_RADIUS} />
      <path d={HANDLE} fill="none" stroke={mix(PORCELAIN, SHADOW, 0.2)} stroke-width={32} />
      <path
        d={HANDLE}
        transform="translate(-2 -5)"
        fill="none"
        stroke={PORCELAIN}
        stroke-width={18}
      />
      <Crock
        profile={CUP}
        zoom={ZOOM}
        colour={PORCELAIN}
        pattern={<Stripe profile={CUP} from={74} to={84} colour="#66876f" />}
      >
        {children}
      </Crock>
    </g>
  );
}

function drawCup(layers: readonly DrawnLayer[]): Figure {
  const height = mouthOf(CUP).height * ZOOM;
  const top = raised(DRINK, height);
  const art = (
    <BreakfastCup>
      <LayersOn layers={layers} surface={DRINK} />
    </BreakfastCup>
  );
  const cup = { art, footprint: round(SAUCER_RADIUS), height, top, workPoint: top.at };
  return movedFigure(cup, ORIGIN, SERVING_SCALE);
}

export default servingsOf(drawCup, { columns: 2, rows: 1 });
