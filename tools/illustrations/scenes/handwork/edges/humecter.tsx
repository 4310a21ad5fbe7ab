import { pastryBrush } from "../../../utensils/pastry-brush";
import { COLOURS } from "../../../vocabulary/colours";
import { alongTheEdge } from "./along-the-edge";

export default alongTheEdge(pastryBrush(COLOURS.eau), 1.09);
