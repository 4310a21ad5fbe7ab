import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { brightness, browning, darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { inset, pointOn, raised, type Surface, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { ColourName } from "../../vocabulary/colours";
import type { SolidForm } from "../form";
import { type DrawnLayer, splitBody, toppingHeight } from "../layers";
import { LayersOn } from "../spread";
import { DoughSlab, rolledRectangle, softened } from "./dough-slab";
import { FlourDust } from "./flour-dust";

const PUFFED: readonly ColourName[] = ["doré", "brun doré"];
const LEAVES = 6;
const LEAF = 6;

export function rolledOutline({ shape, halfWidth, halfDepth, turn }: Surface): Point[] {
  if (shape === "round") return wobble(circle(halfWidth, 17), halfWidth * 0.028, "abaisse");
  return turned(rolledRectangle(halfWidth, halfDepth), turn);
}

/** The flaky side of baked puff pastry. */
function Leaves({ outline, colour }: { outline: Point[]; colour: string }): VNode {
  return (
    <g>
      {times(LEAVES, (leaf) => (
        <At at={[0, -leaf * LEAF]}>
          <DoughSlab
            outline={wobble(outline, 4, leaf)}
            thickness={LEAF}
            colour={leaf === LEAVES - 1 ? colour : browning(0.25 + (leaf % 2) * 0.12)}
          />
        </At>
      ))}
    </g>
  );
}

export function drawRolledOut(
  layers: readonly DrawnLayer[],
  footprint: Surface,
  rawThickness: number,
): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "pâte crue");
  const isPuffed = PUFFED.includes(name);
  const thickness = isPuffed ? LEAVES * LEAF : rawThickness;
  const outline = rolledOutline(footprint);
  const top = raised(inset(footprint, 34), thickness);
  const art = (
    <g>
      <Texture of={isPuffed ? "crust" : "dough"}>
        {isPuffed ? (
          <Leaves outline={outline} colour={colour} />
        ) : (
          <DoughSlab outline={outline} thickness={thickness} colour={colour} />
        )}
      </Texture>
      <g clip-path={clip(softened(projectAll(outline, thickness)))}>
        {isPuffed ? (
          scatterOn(top, 9).map(({ at }) => (
            <Glow at={at} rx={130} ry={40} colour={darken(colour, 0.35)} opacity={0.3} />
          ))
        ) : (
          <FlourDust
            at={top.at}
            radius={top.halfWidth}
            opacity={brightness(colour) > 0.8 ? 0.3 : 0.05}
          />
        )}
      </g>
      <LayersOn layers={above} surface={top} />
    </g>
  );
  return {
    art,
    footprint,
    height: thickness + toppingHeight(above) / 2,
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

/** Dough flattened to cover a footprint. */
export function rolledOut(footprint: Surface, thickness: number): SolidForm {
  return {
    kind: "solid",
    usualPlace: "plan de travail",
    draw: ({ layers }) => drawRolledOut(layers, footprint, thickness),
  };
}
