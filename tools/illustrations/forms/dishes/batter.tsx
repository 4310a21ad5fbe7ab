import type { VNode } from "preact";
import { At } from "../../kit/at";
import { brightness, darken, mix } from "../../kit/colour";
import { Glow, Soft } from "../../kit/light";
import { lerp } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { clip, lit, topFill } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { pathOf, type Surface, scatterOn } from "../../kit/surface";
import type { Topping } from "../../toppings/topping";

type BatterProps = { colour: string; surface: Surface };

const CUSTARD = "#fae49e";

/** A batter out of the oven: puffed along its dish, and browned in patches towards this colour. */
export function BakedBatter({ colour, surface }: BatterProps): VNode {
  const shape = pathOf(surface);
  const cover = lerp(1.4, 0.22, brightness(colour));
  return (
    <g clip-path={clip(shape)}>
      <path d={shape} fill={topFill(CUSTARD)} />
      <Mottle d={shape} colour={colour} size={110} cover={cover} sharpness={4} />
      <Mottle
        d={shape}
        colour={darken(colour, 0.3)}
        size={110}
        cover={cover - 0.34}
        sharpness={4}
        opacity={0.8}
      />
      <Soft blur={8} margin={0}>
        <path d={shape} fill="none" stroke={darken(colour, 0.24)} stroke-width={30} />
      </Soft>
    </g>
  );
}

type FruitProps = { fruit: Topping; surface: Surface; count: number; batter: string };

const ABOVE_BATTER = clip("M-60-120H60V0H30A30 15 0 0 1-30 0H-60Z");

/** Fruit up to its shoulders in a batter, which its juice has stained. */
export function SunkenFruit({
  fruit: { Piece, colour },
  surface,
  count,
  batter,
}: FruitProps): VNode {
  const swell = taper(arc(31, -10, 190, [0, 2]), 5);
  return (
    <g>
      {scatterOn(surface, count, "sunken", 0.3).map(({ at }, index) => (
        <At at={at} scale={surface.scale}>
          <Glow at={[3, 1]} rx={46} ry={25} colour={mix(colour, "#b02858", 0.4)} opacity={0.85} />
          <g clip-path={ABOVE_BATTER}>
            <At at={[0, 22 + (index % 3) * 3]}>{Piece && <Piece variant={index} />}</At>
          </g>
          <path d={swell} fill={lit(batter, 0.3)} fill-opacity={0.55} />
        </At>
      ))}
    </g>
  );
}
