import { stamp } from "../kit/at";
import { WOOD } from "../kit/boards";
import { darken, lighten } from "../kit/colour";
import { metalFill, STEEL, wallFill } from "../kit/paint";

/** From the middle of the handle to the end of the wires. */
export const WHISK_REACH = 430;

const WIRES = [76, 58, 36, 12]
  .map((bulge) => {
    const [root, end] = [bulge / 8, -WHISK_REACH + (76 - bulge) / 12];
    return `M-140 ${-root}C-230 ${-root * 2} -290 ${-bulge} -356 ${-bulge}C-404 ${-bulge} ${end} ${-bulge / 2} ${end} 0S-404 ${bulge} -356 ${bulge}C-290 ${bulge} -230 ${root * 2} -140 ${root}`;
  })
  .join("");

/** Like every utensil with a handle, it is held at the origin and points left. */
export const Whisk = stamp(() => (
  <g>
    <path d={WIRES} fill="none" stroke="#6d757e" stroke-width={4.6} />
    <path
      d={WIRES}
      transform="translate(0 -0.9)"
      fill="none"
      stroke={lighten(STEEL, 0.75)}
      stroke-width={1.8}
    />
    <path d="M-116-15 78-20A20 20 0 0 1 78 20L-116 15Z" fill={wallFill(darken(WOOD, 0.2), 90)} />
    <rect x={-150} y={-16} width={40} height={32} rx={7} fill={metalFill(STEEL, 90)} />
  </g>
));
