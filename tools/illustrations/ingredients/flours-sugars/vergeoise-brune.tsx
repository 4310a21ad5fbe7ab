import { powderOf } from "../powder";

export default powderOf("#8a5228", "damp");
