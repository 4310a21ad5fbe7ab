import { brushed } from "./wash";

export default brushed({ colour: "#8f4a14", tint: 0.42, shine: 0.2 });
