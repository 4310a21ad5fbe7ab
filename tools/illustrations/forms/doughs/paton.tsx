import { rectangular } from "../../kit/surface";
import { rolledOut } from "./rolled-out";

export default rolledOut(rectangular(250, 200, { turn: -20 }), 78);
