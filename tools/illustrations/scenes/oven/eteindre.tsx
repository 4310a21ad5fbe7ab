import type { Scene } from "../scene";
import { LoadedOven } from "./loaded-oven";

export default {
  draw: (props) => (
    <LoadedOven {...props} step={{ ...props.step, celsius: null, ovenMode: null }} isOff />
  ),
} satisfies Scene;
