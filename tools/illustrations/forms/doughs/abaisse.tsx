import { round } from "../../kit/surface";
import { rolledOut } from "./rolled-out";

export default rolledOut(round(390), 11);
