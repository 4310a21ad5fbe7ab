import { COLOURS } from "../../vocabulary/colours";
import { brushed } from "./wash";

export default brushed({ colour: COLOURS.miel, tint: 0.12, shine: 0.2 });
