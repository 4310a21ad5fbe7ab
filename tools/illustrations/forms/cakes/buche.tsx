import type { Figure } from "../../figure";
import { add } from "../../kit/maths";
import { pointOn } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, hasLayer, splitBody } from "../layers";
import roule from "./roule";
import { Stump } from "./stump";

function draw(props: FormProps): Figure {
  const trunk = roule.draw(props);
  const [sponge, ...others] = splitBody(props.layers, "biscuit");
  const [filling = sponge, coat] = coloursOf(others);
  const look = {
    sponge: sponge.colour,
    filling: filling.colour,
    coat: coat?.colour,
    furrowed: hasLayer(others, "rayures"),
  };
  const onTop = pointOn(trunk.top, [0.52, 0]);
  const art = (
    <g>
      {trunk.art}
      <Stump {...look} at={onTop} />
      <Stump {...look} at={add(pointOn(trunk.top, [-0.25, 1]), [46, 110])} turn={112} />
    </g>
  );
  return {
    ...trunk,
    art,
    workPoint: coat ? pointOn(trunk.top, [-0.3, 0.4]) : add(onTop, [0, -44]),
  };
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
