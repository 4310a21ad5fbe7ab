import { rectangular } from "../../kit/surface";
import { rolledOut } from "./rolled-out";

export default rolledOut(rectangular(450, 175, { turn: -16 }), 18);
