import { COLOURS } from "../../vocabulary/colours";
import { brushed } from "./wash";

export default brushed({ colour: COLOURS.cerise, tint: 0.4, shine: 0.2 });
