import { COLOURS } from "../../vocabulary/colours";
import { brushed } from "./wash";

export default brushed({ colour: COLOURS.miel, tint: 0.1, shine: 1 });
