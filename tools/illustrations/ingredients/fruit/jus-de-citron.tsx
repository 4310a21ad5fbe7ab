import { juiceOf } from "./whole-citrus";

export default juiceOf("lemon", "#f6e682");
