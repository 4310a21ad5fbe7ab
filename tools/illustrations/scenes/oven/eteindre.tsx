import type { Scene } from "../scene";
import { LoadedOven } from "./enfourner";

export default {
  draw: (props) => (
    <LoadedOven {...props} step={{ ...props.step, celsius: null, ovenMode: null }} isOff />
  ),
} satisfies Scene;
