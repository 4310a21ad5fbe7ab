import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { Shadow } from "../../kit/light";
import { round } from "../../kit/surface";
import { TRAYS } from "../../vocabulary/places";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { type DrawnLayer, splitBody } from "../layers";
import { LEVEL } from "../posed";
import { MacaronShell, PipedRound, SHELL_HEIGHT } from "./shell";

const RADIUS = 200;
const TOP = round(RADIUS, { at: [0, -SHELL_HEIGHT] });

function pairOf(Body: (props: { colour: string }) => VNode): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[]): Figure {
    const art = (
      <g>
        <Shadow rx={RADIUS * 0.9} />
        <Body colour={splitBody(layers, "rose")[0].colour} />
      </g>
    );
    return {
      art,
      footprint: round(RADIUS * 0.9),
      height: SHELL_HEIGHT,
      top: TOP,
      workPoint: TOP.at,
    };
  }
  return batchOf({ drawPiece, columns: 2, rows: 1 });
}

const PIPED = pairOf(({ colour }) => <PipedRound colour={colour} radius={RADIUS} height={24} />);
const RISEN = pairOf(({ colour }) => <MacaronShell colour={colour} pose={LEVEL} radius={RADIUS} />);

export default {
  ...RISEN,
  draw: (props) => (TRAYS.includes(props.place) ? PIPED : RISEN).draw(props),
  inOven: RISEN,
} satisfies SolidForm;
