import type { Scene } from "../scene";
import { ColdBath } from "./cold-bath";

export default {
  usualPlaces: { none: "cul-de-poule" },
  draw: (props) => <ColdBath {...props} isIced />,
} satisfies Scene;
