import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { lerp, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon, taper, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { inset, pointOn, raised, rectangular, type Surface } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { LayersOn } from "../spread";
import { isBatter } from "./baked";
import { SHEET_HEIGHT, SpongeSheet } from "./sponge-sheet";

const FOOTPRINT = rectangular(420, 310);

/** Levelled with a palette knife, whose strokes still show. */
function Batter({ colour, surface }: { colour: string; surface: Surface }): VNode {
  const edge = polygon(
    wobble(projectAll(rectangle(surface.halfWidth, surface.halfDepth, 60), SHEET_HEIGHT / 2), 1),
  );
  const strokes = sample(5, (row) =>
    taper(
      wobble(
        sample(5, (share) => pointOn(surface, [lerp(-0.92, 0.92, share), lerp(-0.68, 0.82, row)])),
        9,
        row,
      ),
      30,
    ),
  );
  return (
    <g>
      <path d={edge} transform="translate(2 9)" fill={darken(colour, 0.2)} />
      <path d={edge} fill={topFill(colour)} />
      <Relief colour={colour} softness={6} height={7} shine={0.3}>
        <path d={strokes.join("")} />
      </Relief>
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "biscuit");
  const top = raised(FOOTPRINT, SHEET_HEIGHT);
  const art = (
    <g>
      {isBatter(body) ? (
        <Batter colour={body.colour} surface={top} />
      ) : (
        <SpongeSheet footprint={FOOTPRINT} colour={body.colour} />
      )}
      <LayersOn layers={above} surface={inset(top, 24)} />
    </g>
  );
  return {
    art,
    footprint: FOOTPRINT,
    height: SHEET_HEIGHT,
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
