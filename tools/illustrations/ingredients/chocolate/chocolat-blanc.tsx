import { COLOURS } from "../../vocabulary/colours";
import { barOf } from "./bar";

export default barOf(COLOURS["chocolat blanc"], "#8fa9c4");
