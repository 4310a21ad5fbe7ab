import type { Scene } from "../../scene";
import detailler from "./detailler";

export default {
  draw: (props) =>
    detailler.draw({ ...props, step: { ...props.step, utensilIds: ["emporte-piece"] } }),
} satisfies Scene;
