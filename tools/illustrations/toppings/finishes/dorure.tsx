import { COLOURS } from "../../vocabulary/colours";
import { brushed } from "./wash";

export default brushed({ colour: COLOURS["jaune d'œuf"], tint: 0.34, shine: 0.75 });
