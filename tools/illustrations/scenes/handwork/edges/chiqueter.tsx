import { PARING_KNIFE } from "../../../utensils/knives";
import { alongTheEdge } from "./along-the-edge";

export default alongTheEdge(PARING_KNIFE, 1.12);
