import { colouringOf } from "./colouring";

export default colouringOf("#cc2438");
