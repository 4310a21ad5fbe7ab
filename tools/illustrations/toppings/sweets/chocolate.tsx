import { stamp } from "../../kit/at";
import { brightness, darken, LIGHT, mix } from "../../kit/colour";
import { lerp, type Point, polar, sample, times } from "../../kit/maths";
import { linear, lit } from "../../kit/paint";
import { curve, dot, line, patch, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, ovalArc, plump } from "../../kit/shading";

const DARK = "#4e2a1c";

/** A drop standing on the origin, 26 wide and 24 high. */
export const ChocolateChip = stamp(() => (
  <g>
    <path
      d="M-13-2C-12-10-5-13-2-20-1-23 3-23 3-19 5-13 12-10 13-2 13 7-13 7-13-2Z"
      fill={plump(["#80513a", DARK, "#341a12", "#24110c"])}
    />
    <path d="M-9-4Q-7-10-2-15-5-8-9-4Z" fill={LIGHT} fill-opacity={0.55} />
  </g>
));

/** A rolled shaving, centred on the origin, about 90 long and 26 thick. Dark unless given a colour. */
export const ChocolateCurl = stamp(
  ({ shape, colour = DARK }: { shape: number; colour?: string }) => {
    const random = seeded(shape);
    const [half, mouth, tail] = [
      random.between(32, 48),
      random.between(11, 15),
      random.between(7, 11),
    ];
    const sheen = mix(lit(colour, 0.5), "#c98f68", 0.25);
    const radiusAt = (share: number): number => lerp(tail, mouth, share);
    const hoop = (share: number): Point[] =>
      ovalArc(
        { at: [lerp(-half, half, share), 0], rx: radiusAt(share) * 0.55, ry: radiusAt(share) },
        90,
        270,
      );
    const lip = sample(
      10,
      (share): Point => [
        lerp(-half - 4, half - 7, share),
        radiusAt(share) * lerp(0.55, 0, share) + random.around(1.4),
      ],
    );
    const spiral = sample(16, (share): Point => {
      const [x, y] = polar(mouth * lerp(1, 0.25, share ** 1.8), 180 + share * 640);
      return [half + x * 0.55, y];
    });
    return (
      <g>
        <path
          d={patch(hoop(0), hoop(1).toReversed())}
          fill={linear(
            evenly(colour, sheen, colour, darken(colour, 0.2), darken(colour, 0.38)),
            90,
          )}
        />
        <path
          d={times(7, () => taper(hoop(random.between(0.05, 0.95)), 0.9)).join("")}
          fill={sheen}
          fill-opacity={0.35}
        />
        <path
          d={dot([half, 0], mouth * 0.55, mouth)}
          fill={darken(colour, lerp(0.65, 0.2, brightness(colour)))}
        />
        <g fill="none">
          <path
            d={line(lip)}
            transform="translate(0 1.4)"
            stroke={darken(colour, 0.45)}
            stroke-width={2}
          />
          <path d={line(lip)} stroke={sheen} stroke-width={0.9} />
          <path d={curve(spiral)} stroke={sheen} stroke-width={1.6} />
        </g>
      </g>
    );
  },
);
