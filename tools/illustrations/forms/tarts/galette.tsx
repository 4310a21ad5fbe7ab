import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, polar, times } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { lit, radial } from "../../kit/paint";
import { pathOf, pointOn, round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { Toppings } from "../layers";
import { type Bake, type BakeProps, bakeOf, isRaw, shadeOf, toneOf } from "../viennoiseries/bake";
import { PuffPastry } from "./puff-pastry";

export const GALETTE_RADIUS = 340;
const NOTCHES = 30;
const SEAM = 34;

/** The back of a knife has pushed the edge in at every third point. */
const NOTCHED_EDGE = times(NOTCHES * 3, (index) =>
  polar(GALETTE_RADIUS - (index % 3 === 0 ? 12 : 0), (index * 120) / NOTCHES),
);

/** The dome over the filling, inside the sealed border. */
export function galetteTop(bake: Bake): Surface {
  return round(GALETTE_RADIUS - SEAM, { at: [0, isRaw(bake) ? -18 : -62], dome: 40 });
}

export const Galette = stamp(({ bake }: BakeProps) => {
  const top = galetteTop(bake);
  const dome = pathOf(top);
  const crown = toneOf(bake, 0.76);
  return (
    <g>
      <PuffPastry outline={NOTCHED_EDGE} height={-top.at[1]} bake={bake} />
      <Glow at={add(top.at, [8, 6])} rx={top.halfWidth * 1.08} colour={shadeOf(bake)} opacity={1} />
      <Texture of="dough">
        <path
          d={dome}
          fill={radial(
            [
              [0, isRaw(bake) ? lit(crown, 0.45) : toneOf(bake, 0.56)],
              [0.55, crown],
              [1, darken(crown, 0.22)],
            ],
            [0.42, 0.32],
            0.68,
          )}
          stroke={shadeOf(bake)}
          stroke-opacity={0.25}
          stroke-width={4}
        />
        {!isRaw(bake) && (
          <Mottle d={dome} colour={toneOf(bake, 1)} size={150} cover={0.4} opacity={0.6} />
        )}
      </Texture>
      <Glow
        at={pointOn(top, [-0.35, -0.1])}
        rx={150}
        ry={48}
        turn={-14}
        opacity={0.36 * bake.shine}
      />
    </g>
  );
});

function draw({ layers }: FormProps): Figure {
  const bake = bakeOf(layers);
  const top = galetteTop(bake);
  const art = (
    <g>
      <Shadow rx={GALETTE_RADIUS * 0.93} opacity={0.5} />
      <Galette bake={bake} />
      <Toppings layers={layers} surface={top} />
    </g>
  );
  return {
    art,
    footprint: round(GALETTE_RADIUS),
    height: -top.at[1],
    top,
    workPoint: pointOn(top, [0.3, 0.1]),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
