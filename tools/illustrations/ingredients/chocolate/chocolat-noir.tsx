import { barOf } from "./bar";

export default barOf("#4e2a1c", "#dcbc72");
