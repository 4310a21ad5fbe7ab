import { stamp } from "../../kit/at";
import { browning, darken, mix } from "../../kit/colour";
import { Gloss, Glow, Soft, Volume } from "../../kit/light";
import { add, distance, heading, ORIGIN, type Point, polar, sin, towards } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, clip, linear, lit, radial } from "../../kit/paint";
import { blob, dot, polygon, taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { Relief, Texture } from "../../kit/texture";
import { crackle } from "../crackle";
import type { ColourLayer } from "../layers";

export const CHOU_RADIUS = 100;
/** A chou is this much less tall than it is wide. */
export const SQUAT = 0.85;
/** Above the spot on which it stands. */
export const CHOU_CENTRE: Point = [0, -46];
export const CHOU_HEIGHT = 125;
export const CHOU_SHAPES = 4;
/** What shows in the cracks, which open late and have less time to brown. */
export const CRACK = browning(0.17);

const LOBES = 7;

type Props = { colour: string; shape: number };

export function isRawPaste({ name }: ColourLayer): boolean {
  return name === "pâte crue" || name === "jaune pâle";
}

/** Wraps a disc of radius 1 over the side of a chou that is seen. */
function wrapped(point: Point): Point {
  const reach = sin(Math.min(1, distance(ORIGIN, point)) * 80) / sin(80);
  const [x, y] = polar(reach * CHOU_RADIUS, heading(ORIGIN, point));
  return add(CHOU_CENTRE, [x * (1 + y * 0.0006), y * SQUAT]);
}

/** The crown browns first, and the foot stays pale. */
function tanAt(colour: string, [, y]: Point): string {
  return y < 0.25 ? darken(colour, (0.25 - y) * 0.1) : mix(colour, CRACK, (y - 0.25) * 0.5);
}

/** Baked, burst into lobes, and standing on the origin with no shadow. */
export const Chou = stamp(({ colour, shape }: Props) => {
  const islets = crackle(LOBES, 0.16, `chou ${shape}`);
  const lobes = islets.map(({ centre, edge }) => ({
    tan: tanAt(colour, centre),
    crust: blob(edge.map((point) => towards(CHOU_CENTRE, wrapped(point), 1.06))),
  }));
  const swellings = islets.map(({ centre }) =>
    dot(towards(CHOU_CENTRE, wrapped(centre), 0.52), 52, 52 * SQUAT),
  );
  const body = dot(add(CHOU_CENTRE, [0, 5]), 94, 88 * SQUAT) + swellings.join("");
  return (
    <Volume depth={20} shadeOpacity={0.6} lightOpacity={0.22}>
      <g clip-path={clip(body)}>
        <Texture of="crust">
          <path d={body} fill={CRACK} />
          {lobes.map(({ tan, crust }) => (
            <path
              d={crust}
              fill={radial(
                [
                  [0, darken(tan, 0.2)],
                  [0.55, tan],
                  [1, mix(tan, CRACK, 0.6)],
                ],
                [0.5, 0.42],
                0.62,
              )}
            />
          ))}
          <Glow
            at={wrapped(polar(0.6, shape * 100))}
            rx={64}
            ry={54}
            colour={colour}
            opacity={0.5}
          />
        </Texture>
        <Relief colour={colour} softness={5.5} height={10} shine={0}>
          <path d={lobes.map(({ crust }) => crust).join("")} />
        </Relief>
      </g>
      <Glow at={[-34, -84]} rx={46} ry={28} turn={-28} opacity={0.3} />
    </Volume>
  );
});

/** The same under craquelin, which keeps it round and splits into a mosaic. */
export const CraquelinChou = stamp(({ colour, shape }: Props) => {
  const scales = crackle(120, 0.03, `craquelin ${shape}`).map(({ edge }) =>
    polygon(edge.map(wrapped)),
  );
  const browned = scales.filter((_, index) => index % 3 === 0);
  return (
    <Volume depth={24} shadeOpacity={0.62} lightOpacity={0.3}>
      <Texture of="powder">
        <path d={blob(circle(0.99, 16).map(wrapped))} fill={mix(CRACK, colour, 0.15)} />
        <path d={scales.join("")} transform="translate(0.8 1.6)" fill={darken(colour, 0.3)} />
        <path
          d={scales.join("")}
          fill={linear(
            [
              [0, darken(colour, 0.15)],
              [0.6, darken(colour, 0.04)],
              [1, lit(colour, 0.2)],
            ],
            90,
          )}
        />
        <path d={browned.join("")} fill={darken(colour, 0.3)} fill-opacity={0.2} />
      </Texture>
      <Glow at={[-32, -80]} rx={56} ry={38} turn={-28} opacity={0.3} />
    </Volume>
  );
});

export const RAW_CHOU_RADIUS = 76;
export const RAW_CHOU_HEIGHT = 66;

/** As piped: a satiny mound with the small tail that the nozzle leaves. */
export const RawChou = stamp(({ colour }: { colour: string }) => (
  <g>
    <path
      d="M-76-6C-76-40-44-62-14-67-4-69 2-73 7-79 16-76 17-69 24-65 54-56 76-36 76-6 76 22 40 37 0 37S-76 22-76-6Z"
      fill={ballFill(darken(colour, 0.04))}
    />
    <Soft blur={1.6}>
      <path
        d={taper(arc(62, 15, 150, [0, -28]), 4) + taper(arc(28, 0, 150, [4, -60]), 4)}
        fill={darken(colour, 0.22)}
        fill-opacity={0.55}
      />
    </Soft>
    <Gloss
      along={[
        [-60, -18],
        [-49, -40],
        [-26, -54],
      ]}
      width={4}
      opacity={0.6}
    />
  </g>
));
