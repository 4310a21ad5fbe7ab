import { foldedInwards } from "./folded-inwards";

export default foldedInwards({ halfWidth: 310, length: 145, isHemmed: false });
