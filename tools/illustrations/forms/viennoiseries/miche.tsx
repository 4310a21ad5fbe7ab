import type { Figure } from "../../figure";
import { Glow, Shadow } from "../../kit/light";
import { round, scatterOn } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf } from "../layers";
import { bakeOf } from "./bake";
import { Bun } from "./bun";
import { garnished } from "./garnished";

const RADIUS = 290;
const TOP = round(RADIUS * 0.82, { at: [0, -60], dome: 130 });

function draw({ layers }: FormProps): Figure {
  const [, stain] = coloursOf(layers);
  const art = (
    <g>
      <Shadow at={[0, 16]} rx={RADIUS * 0.96} />
      <Bun at={[0, -44]} radius={RADIUS} height={220} bake={bakeOf(layers)} />
      {stain &&
        scatterOn(TOP, 14).map(({ at }) => (
          <Glow at={at} rx={48} colour={stain.colour} opacity={0.6} />
        ))}
    </g>
  );
  return garnished({ art, footprint: round(RADIUS), height: 160, top: TOP }, layers);
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
