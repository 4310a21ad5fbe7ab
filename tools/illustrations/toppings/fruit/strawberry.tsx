import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { mix } from "../../kit/colour";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { add, along, cos, lerp, type Point, polar, sample, sin, times } from "../../kit/maths";
import { linear, radial } from "../../kit/paint";
import { blob, dot, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";

export const STRAWBERRY_SHAPES = 4;

/** The right edge, from the shoulder on which it stands up to its tip. */
const PROFILE: Point[] = [
  [20, 2],
  [37, -12],
  [42, -34],
  [35, -59],
  [22, -81],
  [9, -94],
];

type Props = { shape: number };

function outlineOf(shape: number): string {
  const left = PROFILE.map(([x, y]): Point => [-x, y]).toReversed();
  return blob(wobble([[0, 5], ...PROFILE, ...left], 1.8, shape));
}

function Seeds({ shape }: Props): VNode {
  const random = seeded(shape);
  const seeds = times(8, (row) => {
    const [reach, y] = along(PROFILE, lerp(0.16, 0.85, row / 7));
    const step = row < 5 ? 27 : 38;
    return times(7, (index) => (index - 3 + (row % 2) / 2) * step + random.around(4))
      .filter((angle) => Math.abs(angle) < 72)
      .map((angle) => {
        const at: Point = [
          reach * sin(angle) * 0.92,
          y + reach * 0.16 * cos(angle) - 2 + random.around(1.2),
        ];
        return { at, width: lerp(0.4, 1, cos(angle)) };
      });
  }).flat();
  const dots = (offset: Point, rx: number, ry: number): string =>
    seeds.map(({ at, width }) => dot(add(at, offset), rx * width, ry)).join("");
  return (
    <g>
      <path d={dots([0.7, 1.2], 3.2, 4)} fill="#ff9a80" fill-opacity={0.24} />
      <path d={dots([0, 0], 2.8, 3.8)} fill="#ab141b" fill-opacity={0.62} />
      <path d={dots([0.2, 0.3], 1.05, 1.9)} fill="#f2cd78" />
    </g>
  );
}

/** Hulled, standing on the origin with its tip up: 84 wide and 96 high. */
export const Strawberry = stamp(({ shape }: Props) => {
  const red = mix("#e02f28", "#cb1f26", shape / STRAWBERRY_SHAPES);
  const outline = outlineOf(shape);
  return (
    <g>
      <path
        d={outline}
        fill={radial(
          [
            [0, "#f8634a"],
            [0.42, red],
            [0.8, "#9c111b"],
            [1, "#720b16"],
          ],
          [0.36, 0.34],
          0.72,
        )}
      />
      <path
        d={taper(
          [
            [36, -46],
            [37, -26],
            [29, -9],
            [14, -1],
          ],
          5,
        )}
        fill="#f0573f"
        fill-opacity={0.35}
      />
      <Glow at={[-17, -56]} rx={13} ry={29} turn={20} colour="#ffffff" opacity={0.72} />
      <Gloss
        along={[
          [-29, -42],
          [-24, -60],
          [-13, -79],
        ]}
        width={3.4}
      />
      <Seeds shape={shape} />
    </g>
  );
});

/** The cut face of the same berry. */
export const StrawberryHalf = stamp(({ shape }: Props) => {
  const veins = [-1, 1].flatMap((side) =>
    sample(7, (share) => {
      const [x, y] = along(PROFILE, lerp(0.1, 0.92, share));
      const root = lerp(-12, -66, share);
      return taper(
        [
          [side * 7, root],
          [side * x * 0.55, lerp(root, y, 0.65) - 3],
          [side * x * 0.9, y],
        ],
        2.2,
      );
    }),
  );
  return (
    <g>
      <path
        d={outlineOf(shape)}
        fill={radial(
          [
            [0.15, "#fbc0a8"],
            [0.5, "#f4795f"],
            [0.82, "#e63e32"],
            [1, "#d42626"],
          ],
          [0.5, 0.56],
          0.56,
        )}
        stroke="#b5161f"
        stroke-width={3}
      />
      <path d={veins.join("")} fill="#ffe3d2" fill-opacity={0.62} />
      <path d="M0 3C-19-12-16-48 0-76 16-48 19-12 0 3Z" fill="#fee6d6" fill-opacity={0.88} />
      <path d="M0-10C-8-22-7-42 0-60 7-42 8-22 0-10Z" fill="#f59a82" fill-opacity={0.8} />
      <Gloss
        along={[
          [-33, -34],
          [-28, -56],
          [-16, -78],
        ]}
        width={2.6}
        opacity={0.65}
      />
    </g>
  );
});

/** The green collar, for the origin of a berry that has not been hulled. */
export const Calyx = stamp(() => (
  <g
    fill={linear(
      [
        [0, "#8db35a"],
        [1, "#3f7034"],
      ],
      50,
    )}
  >
    {[-12, 192, 28, 150, 68, 112, -48, 232].map((angle) => (
      <path d={taper([[0, 2], add(polar(17, angle + 8), [0, 2]), polar(36, angle)], 13)} />
    ))}
    <path d="M0 2Q-2 18 6 28" fill="none" stroke="#7fa050" stroke-width={4.5} />
  </g>
));

/** A whole berry lying on the table at the origin. */
export const LooseStrawberry = stamp(({ shape }: Props) => (
  <g>
    <Shadow rx={46} ry={16} />
    <At
      at={shape % 2 === 0 ? [-36, -44] : [36, -44]}
      turn={shape % 2 === 0 ? 108 : -108}
      mirror={shape % 2 === 1}
    >
      <Strawberry shape={shape} />
      <Calyx />
    </At>
  </g>
));
