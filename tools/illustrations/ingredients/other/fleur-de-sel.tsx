import { powderOf } from "../powder";

export default powderOf("#f6f5f1", "coarse", "wood");
