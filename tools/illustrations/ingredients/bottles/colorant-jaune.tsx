import { colouringOf } from "./colouring";

export default colouringOf("#f2bc1c");
