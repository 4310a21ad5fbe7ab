import type { Figure } from "../../figure";
import { pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { MeringueNest, NEST, NestCream } from "./meringue-nest";

function draw({ layers }: FormProps): Figure {
  const [meringue, ...filling] = splitBody(layers, "blanc");
  const [cream] = coloursOf(filling);
  const height = NEST.height + (cream ? 45 : 0);
  const top = round(195, { at: [0, -height], dome: cream ? 30 : 0 });
  const art = (
    <g>
      <MeringueNest colour={meringue.colour} />
      {cream && <NestCream colour={cream.colour} progress={cream.progress} />}
      <Toppings layers={filling} surface={top} />
    </g>
  );
  return { art, footprint: round(NEST.radius), height, top, workPoint: pointOn(top, [0.1, 0]) };
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
