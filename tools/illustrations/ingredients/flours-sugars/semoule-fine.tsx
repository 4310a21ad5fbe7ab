import { scoopOf } from "../containers/scoop";

export default scoopOf("#efd58c", "crystals", "wood");
