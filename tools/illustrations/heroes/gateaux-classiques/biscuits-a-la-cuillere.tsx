import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { browning, LIGHT } from "../../kit/colour";
import { CastShadow, Glow, Volume } from "../../kit/light";
import { lerp, type Point, rotated, sample, times } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { blob, dot, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";

const BLOND = "#f4d596";
const HALF_LENGTH = 135;
const HALF_WIDTH = 41;

/** Seen from above: the bag leaves both ends a little wider than the waist. */
function outlineOf(shape: number): Point[] {
  const outline = circle(1, 22).map(([u, v]): Point => {
    const girth = Math.sign(v) * Math.abs(v) ** 0.55 * (0.9 + 0.3 * u ** 2);
    return [u * HALF_LENGTH, girth * HALF_WIDTH];
  });
  return wobble(outline, 1.1, shape);
}

function LyingFinger({ at, turn, shape }: { at: Point; turn: number; shape: number }): VNode {
  const random = seeded(shape);
  const body = blob(turned(outlineOf(shape), turn));
  const pearls = times(70, () =>
    dot(
      rotated([random.around(HALF_LENGTH * 0.88), random.around(HALF_WIDTH * 0.66) - 3], turn),
      random.between(1.2, 3.8),
    ),
  ).join("");
  const crack = taper(
    turned(
      wobble(
        sample(9, (share) => [lerp(-80, 70, share), 12]),
        4,
        shape,
      ),
      turn,
    ),
    3,
  );
  return (
    <At at={at} scale={1.3}>
      <CastShadow d={body} height={12} opacity={0.55} />
      <Texture of="crust">
        <path
          d={body}
          transform="translate(1 10)"
          fill={browning(0.38)}
          stroke={browning(0.42)}
          stroke-width={5}
        />
        <Volume depth={8} shade={browning(0.42)}>
          <path d={body} fill={BLOND} />
        </Volume>
      </Texture>
      <Glow at={[-3, -7]} turn={turn} rx={HALF_LENGTH * 1.05} ry={HALF_WIDTH} opacity={0.75} />
      <path d={crack} fill={browning(0.32)} />
      <path d={pearls} transform="translate(1 1.4)" fill={browning(0.4)} fill-opacity={0.6} />
      <path d={pearls} fill={LIGHT} />
    </At>
  );
}

export default function BiscuitsALaCuillere(): VNode {
  return (
    <g>
      <Tray at={[540, 430]} halfWidth={480} halfDepth={480} lined={false} />
      <SugarVeil at={[540, 450]} rx={430} ry={190} thickness={0.3} />
      {times(5, (index) => (
        <LyingFinger
          at={[238 + index * 150, 430 + (index % 2) * 22]}
          turn={-64 + index}
          shape={index}
        />
      ))}
      <LyingFinger at={[590, 372]} turn={14} shape={5} />
    </g>
  );
}
