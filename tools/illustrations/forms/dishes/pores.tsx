import { stamp } from "../../kit/at";
import { brightness, darken } from "../../kit/colour";
import { lerp } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { specks } from "../../kit/shading";

type Props = { colour: string; rx: number; ry: number; count: number; size: number };

/** The air in a mousse, over an oval centred on the origin. */
export const Pores = stamp(({ colour, rx, ry, count, size }: Props) => {
  const holes =
    specks({ rx, ry }, count, size * 0.5, "fine") + specks({ rx, ry }, count / 6, size, "coarse");
  return (
    <g>
      <path
        d={holes}
        transform={`translate(${size * 0.2} ${size * 0.35})`}
        fill={lit(colour, 0.4)}
      />
      <path
        d={holes}
        fill={darken(colour, lerp(0.62, 0.06, brightness(colour)))}
        fill-opacity={0.85}
      />
    </g>
  );
});
