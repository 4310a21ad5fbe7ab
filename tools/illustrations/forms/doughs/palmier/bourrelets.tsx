import { foldedInwards } from "./folded-inwards";

export default foldedInwards({ halfWidth: 215, length: 160, isHemmed: true });
