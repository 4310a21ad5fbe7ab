import { At, stamp } from "../../kit/at";
import { darken, lighten, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { ballFill, linear } from "../../kit/paint";
import { evenly } from "../../kit/shading";

export function satinFill(colour: string): string {
  return linear(
    evenly(darken(colour, 0.2), lighten(colour, 0.4), colour, darken(colour, 0.26)),
    10,
  );
}

/** A satin bow with its shadow, 130 wide, knotted on the origin. */
export const Bow = stamp(({ colour }: { colour: string }) => (
  <g>
    <Glow at={[4, 10]} rx={74} ry={34} colour={SHADOW} opacity={0.4} />
    {[false, true].map((mirror) => (
      <At mirror={mirror} turn={mirror ? 6 : -2}>
        <path
          d="M8 0C22 18 30 36 48 54L32 52 28 68C12 48 6 26-4 6Z"
          fill={satinFill(darken(colour, 0.08))}
        />
        <path
          d="M4-7C22-34 58-44 64-24 68-8 66 10 54 14 38 18 18 10 4 6Z"
          fill={satinFill(colour)}
        />
        <path d="M8 1C26-6 52-6 58 6 46 14 24 8 8 1Z" fill={darken(colour, 0.4)} />
      </At>
    ))}
    <rect x={-11} y={-12} width={22} height={24} rx={8} fill={ballFill(colour)} />
  </g>
));
