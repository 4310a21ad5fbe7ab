import type { Scene } from "../scene";
import bainFroid from "./bain-froid";
import { ColdBath } from "./cold-bath";

export default {
  ...bainFroid,
  draw: (props) => <ColdBath {...props} isIced={false} />,
} satisfies Scene;
