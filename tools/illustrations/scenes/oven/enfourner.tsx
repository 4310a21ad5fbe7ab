import type { Scene } from "../scene";
import { LoadedOven } from "./loaded-oven";

export default { usualPlaces: { mixture: "plat" }, draw: LoadedOven } satisfies Scene;
