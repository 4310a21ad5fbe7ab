import type { VNode } from "preact";
import type { ColourName } from "../../vocabulary/colours";
import { Bubbles } from "./bubbles";
import { type BodyProps, Level, mixtureFormOf } from "./mixture";
import { Clear, Ripples, Sheen } from "./wet";

const CLEAR: readonly ColourName[] = [
  "eau",
  "blanc cru",
  "huile",
  "miel",
  "caramel",
  "caramel clair",
  "café noir",
  "noisette",
];

function Body({ layer: { name, colour }, surface }: BodyProps): VNode {
  const Depth = CLEAR.includes(name) ? Clear : Level;
  return (
    <g>
      <Depth colour={colour} surface={surface} />
      <Ripples colour={colour} surface={surface} />
      <Sheen colour={colour} surface={surface} />
      <Bubbles
        colour={colour}
        surface={{ ...surface, hole: 0.92 }}
        count={name === "œuf battu" ? 110 : 26}
        largest={9}
      />
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "casserole",
  level: 0.72,
  usualColour: "lait",
  rise: 0,
  Body,
});
