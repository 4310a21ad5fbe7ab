import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { seen } from "../../kit/attitude";
import { Tray } from "../../kit/boards";
import { browning, darken, lighten, mix } from "../../kit/colour";
import { clamp, cos, type Point, polar, through, times } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { seeded, unevenness } from "../../kit/random";
import { Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import { Texture } from "../../kit/texture";

const RADII = [66, 78, 66, 48, 30, 15, 0];
const HEIGHTS = [0, 14, 46, 80, 110, 131, 138];
const SHREDS = 460;
const COCONUT = "#fdf5e0";

function toasted(heat: number): string {
  return mix(COCONUT, browning(heat), clamp(heat * 5, 0, 1));
}

/** The oven catches the foot, the tip and the three ridges that the fingers pinched. */
function peakOf(variant: number): Skin {
  return (u, v) => {
    const ridge = cos(u * 1080 + variant * 70 + 60);
    const [x, y] = polar(
      through(RADII, v) * (1 + 0.09 * ridge) + 3 * unevenness([u * 400, v * 150], variant),
      u * 360,
    );
    const heat =
      through([0.62, 0.26, 0.12, 0.18, 0.36, 0.62, 0.72], v) +
      0.22 * Math.max(0, ridge) ** 2 +
      0.1 * unevenness([x, v * 150], variant);
    return { at: [x, y, through(HEIGHTS, v)], colour: toasted(heat) };
  };
}

const Rocher = stamp(({ variant }: { variant: number }) => {
  const random = seeded(variant);
  const skin = peakOf(variant);
  const shreds = times(SHREDS, () => {
    const { at, colour } = skin(random.between(-0.05, 0.55), random.between(0.06, 0.98) ** 1.15);
    const d = `M${xy(seen(at))}l${xy(polar(random.between(3, 8), random.between(0, 360)))}`;
    return {
      d,
      colour: random.pick([lighten(colour, 0.6), lighten(colour, 0.3), darken(colour, 0.16)]),
    };
  });
  return (
    <Shadowed>
      <Texture of="sponge">
        <Sculpted skin={skin} facets={[44, 20]} />
      </Texture>
      <g stroke-width={2.3}>
        <path
          d={shreds.map(({ d }) => d).join("")}
          transform="translate(0.8 1.2)"
          stroke={browning(0.6)}
          stroke-opacity={0.4}
        />
        {shreds.map(({ d, colour }) => (
          <path d={d} stroke={colour} />
        ))}
      </g>
    </Shadowed>
  );
});

const SPOTS: Point[] = [
  [410, 425],
  [680, 420],
  [255, 565],
  [825, 560],
  [540, 620],
];

export default function RochersALaNoixDeCoco(): VNode {
  return (
    <g>
      <Tray at={[540, 510]} halfWidth={465} halfDepth={400} lined={false} />
      {SPOTS.map((at, variant) => (
        <Rocher at={at} variant={variant} scale={1.6 + variant * 0.04} />
      ))}
    </g>
  );
}
