import { COLOURS } from "../../vocabulary/colours";
import { barOf } from "./bar";

export default barOf(COLOURS["chocolat au lait"], "#d5dae0");
