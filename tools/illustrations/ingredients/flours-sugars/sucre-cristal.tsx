import { COLOURS } from "../../vocabulary/colours";
import { scoopOf } from "../containers/scoop";

export default scoopOf(COLOURS.blanc, "coarse", "steel");
