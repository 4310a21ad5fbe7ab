import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { brightness, darken, lighten, mix } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, narrowerHalf, type Surface, scatterOn } from "../../kit/surface";
import type { ColourName } from "../../vocabulary/colours";
import type { ColourLayer } from "../layers";

const BATTERS: readonly ColourName[] = ["jaune pâle", "pâte crue", "amande", "épices"];
const AREA_PER_HOLE = 260;

export function isBatter({ name }: ColourLayer): boolean {
  return BATTERS.includes(name);
}

/** The inside of a cake whose crust has this colour. */
export function crumbOf(crust: string): string {
  return brightness(crust) < 0.35 ? lighten(crust, 0.05) : mix(crust, "#fde9a9", 0.82);
}

type MottlingProps = { surface: Surface; colour: string; opacity?: number };

/** The darker and paler patches that an oven leaves. */
export function OvenPatches({ surface, colour, opacity = 0.3 }: MottlingProps): VNode {
  const random = seeded(colour);
  const size = narrowerHalf(surface) * 0.3;
  return (
    <g>
      {scatterOn(inset(surface, size * 0.8), 16, colour).map(({ at }) => (
        <Glow
          at={at}
          rx={size * random.between(0.7, 1.3)}
          colour={random.pick([darken(colour, 0.25), darken(colour, 0.25), lit(colour, 0.4)])}
          opacity={opacity}
        />
      ))}
    </g>
  );
}

type CrumbHolesProps = { width: number; height: number; colour: string };

/** The air holes of a cut face that rises to the right of the origin. */
export const CrumbHoles = stamp(({ width, height, colour }: CrumbHolesProps) => {
  const random = seeded(colour);
  const holes = times(Math.round((width * height) / AREA_PER_HOLE), () => {
    const size = 1 + random.between(0, 1.45) ** 3;
    return dot([random.between(0, width), -random.between(0, height)], size, size * 0.7);
  }).join("");
  return (
    <g>
      <path d={holes} transform="translate(1 1.5)" fill={lit(colour, 0.6)} />
      <path d={holes} fill={darken(colour, 0.17)} />
    </g>
  );
});
