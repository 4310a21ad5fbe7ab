import { juiceOf } from "./whole-citrus";

export default juiceOf("orange", "#f8a624");
