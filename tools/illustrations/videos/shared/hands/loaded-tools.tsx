import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import { topFill } from "../../../kit/paint";
import { blob } from "../../../kit/paths";
import type { Tool } from "../../../utensils/tool";
import { Whisk } from "../../../utensils/whisk";
import { points } from "../motion/lines";

export const WHISK: Tool = { art: <Whisk />, tip: [-366, 0] };

const COAT = blob(
  points(
    "-434 -16, -422 -56, -384 -62, -352 -54, -338 -22, -312 0, -300 32, -300 56, -366 64, -420 44",
  ),
);

/** The same tool, with something drawn over it. */
export function carrying({ art, tip }: Tool, load: VNode): Tool {
  return {
    tip,
    art: (
      <g>
        {art}
        {load}
      </g>
    ),
  };
}

export function coated(tool: Tool, colour: string): Tool {
  return carrying(
    tool,
    <g>
      <path d={COAT} transform="translate(2 4)" fill={darken(colour, 0.22)} />
      <path d={COAT} fill={topFill(colour)} />
      <Gloss along={points("-416 -10, -404 -40, -352 -44")} width={4} opacity={0.7} />
    </g>,
  );
}

/** A whisk with some of the mixture caught between its wires. */
export function loadedWhisk(colour: string): Tool {
  const art = (
    <g>
      <path
        d="M-428 0C-428-44-396-66-356-60-330-30-290 10-250 38-290 60-320 78-356 78-404 78-428 40-428 0Z"
        fill={topFill(colour)}
      />
      {WHISK.art}
      <path d="M-431-6C-400 30-340 44-284 58-330 88-432 104-431-6Z" fill={colour} />
    </g>
  );
  return { ...WHISK, art };
}
