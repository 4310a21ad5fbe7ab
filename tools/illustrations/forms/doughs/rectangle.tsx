import { rectangular } from "../../kit/surface";
import { rolledOut } from "./rolled-out";

export default rolledOut(rectangular(390, 320, { turn: -7 }), 12);
