import { mix } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { coatFill } from "../../kit/paint";
import { paletteKnife } from "../../utensils/palette-knife";
import type { Tool } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import { carrying } from "../shared/hands/loaded-tools";
import { points } from "../shared/motion/lines";

/** A blade whose end was dipped. It turns from wet to satin as `set` goes from 0 to 1. */
export function testBlade(set: number): Tool {
  return carrying(
    paletteKnife(),
    <g>
      <path
        d="M-290-25-436-27A27 27 0 0 0-436 27L-270 25Q-272-4-290-25Z"
        fill={coatFill(mix(COLOURS["chocolat noir"], COLOURS.cacao, set * 0.7))}
      />
      <Gloss along={points("-446 -8, -400 -14, -306 -12")} opacity={1 - set} />
      <Glow at={[-376, -6]} rx={84} ry={16} opacity={0.24 * set} />
    </g>,
  );
}
