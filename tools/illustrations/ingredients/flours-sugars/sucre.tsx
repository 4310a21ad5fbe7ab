import { COLOURS } from "../../vocabulary/colours";
import { powderOf } from "../powder";

export default powderOf(COLOURS.blanc);
