import { profileOf } from "../../kit/profile";
import { bottleOf } from "../containers/bottle";
import { Glassware } from "../containers/glassware";
import { Grapes } from "./grapes";

const WINE = "#ecd070";
const STEMMED = profileOf({ 0: 24, 4: 4, 10: 4, 38: 4, 44: 6, 58: 32, 80: 31, 104: 25 });

export default bottleOf({
  shape: "wine",
  colour: WINE,
  tint: "#8f9c48",
  ink: "#b8923c",
  emblem: <Grapes colour="#b4bc54" />,
  beside: <Glassware profile={STEMMED} contents={{ colour: WINE, level: 78, clear: true }} />,
});
