import { preservedCherries } from "./preserved-cherries";

export default preservedCherries("#a82c3c", false);
