import { stamp } from "../kit/at";
import { brightness, darken, mix, SHADOW } from "../kit/colour";
import { Glow, Shadow } from "../kit/light";
import { lerp, type Point, sample } from "../kit/maths";
import { linear, lit } from "../kit/paint";
import { blob, taper, wobble } from "../kit/paths";
import { onEllipse } from "../kit/projection";
import { specks } from "../kit/shading";
import { Texture } from "../kit/texture";

/** Flour is fine, sugar sparkles, and vergeoise is damp enough to clump. */
export type Grain = "fine" | "crystals" | "coarse" | "damp";

const GRAINS = {
  fine: { texture: "powder", smoothness: 0.68, roughness: 0.05, speck: 0, clumps: 14 },
  crystals: { texture: "powder", smoothness: 0.3, roughness: 0.012, speck: 0.8, clumps: 0 },
  coarse: { texture: "powder", smoothness: 0, roughness: 0.03, speck: 1.8, clumps: 0 },
  damp: { texture: "crust", smoothness: 0, roughness: 0.07, speck: 0.8, clumps: 16 },
} as const;

/** From left to right, as shares of the radius and the height. */
const SKYLINE: Point[] = [
  [-0.84, -0.24],
  [-0.58, -0.52],
  [-0.32, -0.82],
  [-0.06, -1],
  [0.2, -0.9],
  [0.5, -0.58],
  [0.82, -0.26],
];

/** Where the powder has slipped down the slope. */
const SLIDES: Point[][] = [
  [
    [0.02, -0.9],
    [0.1, -0.5],
    [0.36, 0],
  ],
  [
    [-0.22, -0.6],
    [-0.28, -0.3],
    [-0.46, 0.02],
  ],
];

type Props = { colour: string; radius: number; height: number; grain?: Grain };

/** A cone of powder standing on the origin, with no shadow. */
export const PowderCone = stamp(({ colour, radius, height, grain = "fine" }: Props) => {
  const { texture, smoothness, roughness, speck, clumps } = GRAINS[grain];
  const skyline = SKYLINE.map(([u, v]): Point => [u * radius, v * height]);
  const outline = blob(
    wobble(
      [...skyline, ...sample(8, (share) => onEllipse(radius, share * 180))],
      radius * roughness,
      colour,
    ),
  );
  const shade = mix(darken(colour, 0.06), SHADOW, lerp(0.5, 0.15, brightness(colour)));
  const slope = linear(
    [
      [0.2, lit(colour, 0.45)],
      [0.5, colour],
      [0.92, shade],
    ],
    14,
  );
  const middle: Point = [0, -height * 0.24];
  const face = {
    at: middle,
    rx: radius * 0.7,
    ry: height * 0.4 + radius * 0.14,
  };
  const lumps = specks(face, clumps, 0.8 + radius * 0.022, colour);
  const slides = SLIDES.map((slide) =>
    taper(
      slide.map(([u, v]): Point => [u * radius, v * height]),
      radius * 0.09,
    ),
  ).join("");
  return (
    <g>
      <Texture of={texture}>
        <path d={outline} fill={slope} />
      </Texture>
      <path d={outline} fill={slope} fill-opacity={smoothness} />
      <path d={slides} fill={shade} fill-opacity={0.3} />
      <path d={lumps} transform="translate(1.4 1.6)" fill={shade} fill-opacity={0.7} />
      <path d={lumps} fill={lit(colour, 0.35)} />
      {speck > 0 && (
        <g>
          <path d={specks(face, radius * 1.5, speck, "dull")} fill={shade} fill-opacity={0.7} />
          <path d={specks(face, radius * 2, speck, "bright")} fill={lit(colour, 0.85)} />
        </g>
      )}
    </g>
  );
});

/** A little powder on the table, with stray grains around it. */
export const Spill = stamp(({ colour, radius, grain }: Omit<Props, "height">) => (
  <g>
    <Glow rx={radius * 1.5} colour={colour} opacity={0.6} />
    <Shadow rx={radius * 0.9} opacity={0.25} />
    <path d={specks({ rx: radius * 1.4, ry: radius * 0.7 }, 70, 1)} fill={colour} />
    <PowderCone colour={colour} radius={radius} height={radius * 0.85} grain={grain} />
  </g>
));
