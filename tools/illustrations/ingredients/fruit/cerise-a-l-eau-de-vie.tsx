import { preservedCherries } from "./preserved-cherries";

export default preservedCherries("#e2a878", true);
