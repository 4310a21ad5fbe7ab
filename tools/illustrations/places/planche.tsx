import { Board } from "../kit/boards";
import { boardOf } from "./flat-support";

export default boardOf(Board);
