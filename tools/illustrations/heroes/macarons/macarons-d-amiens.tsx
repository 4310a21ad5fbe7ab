import type { VNode } from "preact";
import { crackle } from "../../forms/crackle";
import miel from "../../ingredients/flours-sugars/miel";
import { stamp } from "../../kit/at";
import { browning, darken, lighten } from "../../kit/colour";
import { Glow, Shadow, Soft, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { ORIGIN, pointAt } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, topFill, wallFill } from "../../kit/paint";
import { blob, curve, polygon, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { specks } from "../../kit/shading";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";
import { LooseAlmonds } from "../parts/loose-nuts";

const RADIUS = 100;
const HEIGHT = 78;
const FLANK = "#f0d398";
const GOLD_FOIL = "#ecc45a";

/** A thick slice of almond paste: its edges brown, while its flanks stay pale. */
const Puck = stamp(({ shape }: { shape: number }) => {
  const top = round(RADIUS - 8, { at: [0, -HEIGHT], dome: 6 });
  const foot = arc(RADIUS - 2, 8, 172, [0, -4]);
  const body = blob(
    wobble(
      [
        ...foot,
        [-RADIUS - 3, -HEIGHT / 2],
        ...arc(RADIUS - 2, 184, 356, top.at),
        [RADIUS + 3, -HEIGHT / 2],
      ],
      1.4,
      shape,
    ),
  );
  const crazing = crackle(9, 0.05, shape).map(({ edge }) =>
    polygon(edge.map((point) => pointOn(top, point))),
  );
  return (
    <g>
      <Shadow rx={RADIUS * 0.96} opacity={0.5} />
      <Volume depth={14} lightOpacity={0.2}>
        <Texture of="crust">
          <g clip-path={clip(body)}>
            <path d={body} fill={wallFill(FLANK)} />
            <path d={crazing.join("")} fill={topFill(browning(0.38))} />
            <Soft blur={5}>
              <path
                d={blob(wobble(arc(RADIUS - 6, 0, 345, top.at), 3, shape))}
                fill="none"
                stroke={browning(0.6)}
                stroke-width={14}
              />
              <path d={curve(foot)} fill="none" stroke={browning(0.55)} stroke-width={20} />
            </Soft>
            <path
              d={specks({ at: [0, -20], rx: RADIUS, ry: 60 }, 90, 0.9, shape)}
              fill={browning(0.6)}
              fill-opacity={0.4}
            />
          </g>
        </Texture>
      </Volume>
      <Glow at={pointOn(top, [-0.25, -0.1])} rx={50} ry={18} opacity={0.4} />
    </g>
  );
});

/** The gold paper in which each one is sold, unfolded. */
const Foil = stamp(() => {
  const random = seeded("foil");
  const edge = wobble(projectAll(circle(172, 30)), 5);
  return (
    <g>
      <Shadow rx={150} opacity={0.3} />
      {edge.map((point, index) => (
        <path
          d={polygon([ORIGIN, point, pointAt(edge, (index + 1) % edge.length)])}
          fill={(index % 2 === 0 ? lighten : darken)(GOLD_FOIL, random.between(0.05, 0.4))}
        />
      ))}
    </g>
  );
});

const PUCKS: Point[] = [
  [500, 456],
  [740, 476],
  [620, 366],
  [690, 612],
];

export default function MacaronsDAmiens({ palette }: HeroProps): VNode {
  return (
    <g>
      <miel.Portion at={[190, 340]} scale={1.25} palette={palette} />
      <Plate at={[570, 520]} radius={400} />
      <Foil at={[390, 610]} />
      {PUCKS.map((at, shape) => (
        <Puck at={at} shape={shape} scale={1.14} />
      ))}
      <Puck at={[390, 606]} shape={PUCKS.length} scale={1.14} />
      <LooseAlmonds at={[130, 676]} />
    </g>
  );
}
