import { lerp, polar, sample } from "../../kit/maths";
import { placed } from "../placed";
import framboises from "./framboises";

export default placed(framboises, [
  ...sample(9, (share) => polar(0.84, lerp(140, 270, share))),
  ...sample(5, (share) => polar(0.61, lerp(165, 245, share))),
]);
