import { SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { PIN_HALF_LENGTH, RollingPin } from "../../utensils/rolling-pin";
import { roundPiece } from "../figures";
import type { SolidForm } from "../form";

const HEIGHT = 130;

export const RAISED_PIN = roundPiece(
  <g>
    <Glow at={[20, 30]} rx={PIN_HALF_LENGTH * 1.1} ry={70} colour={SHADOW} opacity={0.25} />
    <RollingPin at={[0, -HEIGHT]} />
  </g>,
  PIN_HALF_LENGTH,
  HEIGHT,
);

export default { kind: "solid", usualPlace: "papier", draw: () => RAISED_PIN } satisfies SolidForm;
