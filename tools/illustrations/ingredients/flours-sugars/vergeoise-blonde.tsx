import { powderOf } from "../powder";

export default powderOf("#d9ac6a", "damp", "ramekin");
