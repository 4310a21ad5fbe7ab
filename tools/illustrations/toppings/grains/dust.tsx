import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { lit } from "../../kit/paint";
import { TILT } from "../../kit/projection";
import { specks } from "../../kit/shading";
import { narrowerHalf } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { OverProps, Topping } from "../topping";

/** Small surfaces take small drifts, so that the powder reaches their edge. */
const DRIFT_RADIUS = { small: 26, large: 54 };
const LARGE_SURFACE = 140;
const AREA_PER_SPECK = 20;

type Dust = {
  colour: string;
  /** How much one drift hides what is under it, from 0 to 1. */
  veil: number;
  /** The radius of a speck. */
  grain: number;
  /** For crystals, which are large enough to have a dark side. */
  shade?: string;
};

const Drift = stamp(
  ({ colour, veil, grain, shade, shape, radius }: Dust & { shape: number; radius: number }) => {
    const count = Math.round(radius ** 2 / (AREA_PER_SPECK * grain));
    const grains = specks({ rx: radius, ry: radius * TILT }, count, grain, shape);
    return (
      <g>
        <Glow rx={radius * 1.3} colour={colour} opacity={veil * (1 - shape * 0.11)} />
        {shade && <path d={grains} transform="translate(0.6 1)" fill={shade} fill-opacity={0.55} />}
        <path d={grains} fill={shade ? lit(colour, 0.3) : colour} fill-opacity={0.9} />
      </g>
    );
  },
);

/** A powder that settles in uneven drifts. */
export function dusted(dust: Dust): Topping {
  function Over(props: OverProps): VNode {
    const isLarge =
      narrowerHalf(props.surface) * (1 - props.surface.hole) > LARGE_SURFACE * props.surface.scale;
    const radius = isLarge ? DRIFT_RADIUS.large : DRIFT_RADIUS.small;
    const drifts = strewn({
      colour: dust.colour,
      height: 0,
      radius,
      spacing: radius,
      stain: null,
      Piece: ({ variant }) => <Drift {...dust} shape={shapeOf(variant)} radius={radius} />,
    });
    return <drifts.Over {...props} />;
  }
  return { colour: dust.colour, height: 0, Over };
}
