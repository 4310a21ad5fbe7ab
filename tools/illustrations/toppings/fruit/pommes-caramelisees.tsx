import { COLOURS } from "../../vocabulary/colours";
import { appleQuarters } from "./quartiers-de-pommes";

export default appleQuarters("caramelised", COLOURS["caramel clair"]);
