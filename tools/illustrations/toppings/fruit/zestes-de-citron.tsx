import { zestOf } from "./zest";

export default zestOf("lemon");
