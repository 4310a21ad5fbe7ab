import { stamp } from "../../../kit/at";
import { Gloss, Shadow } from "../../../kit/light";
import { ballFill } from "../../../kit/paint";
import { blob } from "../../../kit/paths";
import { arc } from "../../../kit/projection";

const MOUND = blob([
  [-54, -2],
  [-40, -25],
  [-8, -38],
  [28, -32],
  [53, -6],
  [38, 18],
  [0, 26],
  [-36, 19],
]);

/** A spoonful of jam, compote or cream on the origin, 110 wide. */
export const Dab = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow rx={52} opacity={0.3} />
    <path d={MOUND} fill={ballFill(colour)} />
    <Gloss along={arc(36, 185, 265, [0, -10])} width={4} />
  </g>
));
