import { stamp } from "../../kit/at";
import { ballFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";

const RADIUS = 7.5;

export const IcingPearl = stamp(() => <circle r={RADIUS} fill={ballFill(COLOURS.blanc)} />);

export default arranged({
  colour: COLOURS.blanc,
  height: RADIUS,
  radius: RADIUS,
  spacing: 60,
  Piece: () => <IcingPearl />,
});
