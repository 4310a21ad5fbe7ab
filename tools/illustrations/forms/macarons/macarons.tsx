import type { Figure } from "../../figure";
import { TILT } from "../../kit/projection";
import { raised, round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { Resting } from "./resting";
import { SHELL_RADIUS, shellTop } from "./shell";

const HEIGHT = 86;

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [shell, ...above] = splitBody(layers, "ivoire");
  const [filling = shell] = coloursOf(above);
  const top = raised(shellTop(0), HEIGHT);
  const art = (
    <Resting flavour={{ shell: shell.colour, filling: filling.colour }} tilt={TILT}>
      <Toppings layers={above} surface={shellTop(0)} variant={variant} />
    </Resting>
  );
  return { art, footprint: round(SHELL_RADIUS), height: HEIGHT, top, workPoint: top.at };
}

export default {
  ...batchOf({ drawPiece, columns: 4, rows: 3 }),
  usualPlace: "assiette",
} satisfies SolidForm;
