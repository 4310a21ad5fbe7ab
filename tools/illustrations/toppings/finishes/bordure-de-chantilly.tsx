import { around, placed } from "../placed";
import rosacesBlanches from "./rosaces-blanches";

export default placed(rosacesBlanches, around(0.84, 12));
