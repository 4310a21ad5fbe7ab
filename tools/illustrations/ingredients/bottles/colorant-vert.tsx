import { colouringOf } from "./colouring";

export default colouringOf("#3f9648");
