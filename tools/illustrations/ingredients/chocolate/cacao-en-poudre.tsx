import { powderOf } from "../powder";

export default powderOf("#74432a", "fine", "ramekin");
