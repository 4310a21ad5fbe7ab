import { around, placed } from "../placed";
import cerises from "./cerises";

export default placed(cerises, [...around(0.82, 16), ...around(0.5, 9)]);
