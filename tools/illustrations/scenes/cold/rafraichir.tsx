import type { Scene } from "../scene";
import bainFroid, { WaterBath } from "./bain-froid";

export default {
  ...bainFroid,
  draw: (props) => <WaterBath {...props} isIced={false} />,
} satisfies Scene;
