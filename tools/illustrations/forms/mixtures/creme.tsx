import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { Dollop } from "../../kit/dollop";
import { Shadow } from "../../kit/light";
import { add, lerp, ORIGIN, type Point, polar, sample } from "../../kit/maths";
import { clip, lit, radial } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, narrowerHalf, pathOf, pointOn, round, type Surface } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import type { MixtureForm, MixtureProps } from "../form";
import { type DrawnLayer, splitBody, Toppings } from "../layers";
import { Additions } from "./additions";

/** The tracks of a whisk: broken arcs that wind in towards the middle. */
function tracksOn(surface: Surface, count: number): Point[][] {
  const random = seeded("tracks");
  return sample(count, (ring) => {
    const radius = lerp(0.88, 0.14, ring);
    const [start, sweep] = [ring * count * 140, random.between(190, 270)];
    return sample(12, (share) =>
      pointOn(
        surface,
        add(polar(radius - share * 0.1, start + share * sweep), [ring * 0.06, -ring * 0.08]),
      ),
    );
  });
}

function Fill({ layers, surface }: MixtureProps): VNode {
  const [{ colour }, ...added] = splitBody(layers, "vanille");
  const shape = pathOf(surface);
  const ridge = narrowerHalf(surface) * 0.075;
  const mound = { ...surface, dome: ridge };
  return (
    <g>
      <path
        d={shape}
        fill={radial(
          [
            [0, lit(colour, 0.22)],
            [0.7, colour],
            [1, darken(colour, 0.13)],
          ],
          [0.5, 0.52],
          0.53,
        )}
      />
      <g clip-path={clip(shape)}>
        <Relief colour={colour} softness={ridge * 0.27}>
          {tracksOn(mound, 8).map((track) => (
            <path d={taper(track, ridge)} fill-opacity={0.7} />
          ))}
        </Relief>
      </g>
      <Additions
        layers={added}
        surface={inset(mound, ridge * 3)}
        ground={{ colour, isDry: false }}
      />
    </g>
  );
}

function drawLoose(layers: readonly DrawnLayer[]): Figure {
  const [{ colour }, ...added] = splitBody(layers, "vanille");
  const top = round(170, { at: [0, -30], dome: 110 });
  const art = (
    <g>
      <Shadow rx={230} ry={96} />
      <Dollop colour={colour} scale={2.5} />
      <Toppings layers={added} surface={top} />
    </g>
  );
  return { art, footprint: round(245), height: 150, top, workPoint: pointOn(top, ORIGIN) };
}

export default {
  kind: "mixture",
  usualPlace: "cul-de-poule",
  level: 0.76,
  Fill,
  drawLoose,
} satisfies MixtureForm;
