import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { lerp, ORIGIN, type Point, polar, sample } from "../../kit/maths";
import { lit, radial } from "../../kit/paint";
import { inset, narrowerHalf, pathOf, pointOn, round, type Surface } from "../../kit/surface";
import type { ColourName } from "../../vocabulary/colours";
import type { MixtureForm, MixtureProps } from "../form";
import { type ColourLayer, type DrawnLayer, splitBody } from "../layers";
import { Additions } from "./additions";

export type BodyProps = { layer: ColourLayer; surface: Surface };

type Mixture = Pick<MixtureForm, "usualPlace" | "level"> & {
  usualColour: ColourName;
  /** How far its middle rises, as a share of its radius. */
  rise: number;
  isDry?: boolean;
  Body(props: BodyProps): VNode;
};

const LOOSE = round(270);

/** Part of a ring on a surface, at a share of its radius. */
export function arcOn(surface: Surface, radius: number, from: number, to: number): Point[] {
  return sample(9, (share) => pointOn(surface, polar(radius, lerp(from, to, share))));
}

/** The plain level of a mixture, shaded where it meets its vessel. */
export function Level({ colour, surface }: { colour: string; surface: Surface }): VNode {
  const fill = radial(
    [
      [0, lit(colour, 0.22)],
      [0.7, colour],
      [1, darken(colour, 0.11)],
    ],
    [0.53, 0.56],
    surface.shape === "round" ? 0.56 : 0.75,
  );
  return <path d={pathOf(surface)} fill={fill} />;
}

/** A form whose first layer is drawn by `Body`, with the other layers landing on it. */
export function mixtureFormOf({
  usualPlace,
  level,
  usualColour,
  rise,
  isDry = false,
  Body,
}: Mixture): MixtureForm {
  const StampedBody = stamp(Body);
  const topOf = (surface: Surface): Surface => ({
    ...inset(surface, narrowerHalf(surface) * 0.22),
    dome: narrowerHalf(surface) * rise,
  });

  function Fill({ layers, surface }: MixtureProps): VNode {
    const [body, ...added] = splitBody(layers, usualColour);
    return (
      <g>
        <StampedBody layer={body} surface={surface} />
        <Additions
          layers={added}
          surface={topOf(surface)}
          ground={{ colour: body.colour, isDry }}
        />
      </g>
    );
  }

  function drawLoose(layers: readonly DrawnLayer[]): Figure {
    const top = topOf(LOOSE);
    const art = (
      <g>
        <Shadow rx={LOOSE.halfWidth * 0.88} opacity={0.25} />
        <Fill layers={layers} surface={LOOSE} />
      </g>
    );
    return {
      art,
      footprint: inset(LOOSE, -20),
      height: top.dome / 2,
      top,
      workPoint: pointOn(top, ORIGIN),
    };
  }

  return { kind: "mixture", usualPlace, level, Fill, drawLoose };
}

/** Whether a mixture lies on the table, with no wall to give it a clean edge. */
export function isLoose(surface: Surface): boolean {
  return surface === LOOSE;
}
