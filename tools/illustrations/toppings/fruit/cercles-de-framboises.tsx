import { around, placed } from "../placed";
import framboises from "./framboises";

export default placed(framboises, [...around(0.7, 13), ...around(0.34, 6)]);
