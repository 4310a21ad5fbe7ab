import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Soft, Volume } from "../../kit/light";
import { type Point, sin, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { blob, dot, taper, wobble } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import { OrangePeel } from "../../toppings/fruit/candied-fruit";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseCitrusSlice } from "../parts/loose-fruit";

/** To the middle of the cord. */
const RADIUS = 80;
const CORD = 24;
const BACK: Point = [0, -34];

/** Russet on its back, and still pale inside the hole. */
const Ring = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const body = times(72, (step) =>
    dot(
      onEllipse(RADIUS, step * 5, [0, -18]),
      CORD + 1.3 * sin(step * 15 + shape * 80) + 0.8 * sin(step * 40),
    ),
  ).join("");
  const cracks = times(13, (index) => {
    const from = index * 28 + random.around(10);
    const crack = arc(
      RADIUS + random.between(-10, 20),
      from,
      from + random.between(30, 55),
      [0, -30],
    );
    return taper(wobble(crack, 2.4, index + shape), random.between(1.5, 3.6));
  }).join("");
  return (
    <g>
      <Soft blur={6} margin={0.5}>
        <Disc at={[7, 2]} radius={RADIUS} stroke={SHADOW} stroke-opacity={0.5} stroke-width={40} />
      </Soft>
      <Volume depth={10} lightOpacity={0.3}>
        <Texture of="sponge">
          <g clip-path={clip(body)}>
            <path d={body} fill={browning(0.2)} />
            <Soft blur={7} margin={0.5}>
              <path
                d={blob(wobble(arc(RADIUS + 3, 0, 345, BACK), 4, shape))}
                fill="none"
                stroke={browning(0.54)}
                stroke-width={36}
              />
            </Soft>
            <path d={cracks} transform="translate(-0.5 -1.2)" fill={browning(0.72)} />
            <path d={cracks} fill={browning(0.14)} />
          </g>
        </Texture>
      </Volume>
    </g>
  );
});

const RINGS: Point[] = [
  [420, 480],
  [432, 428],
  [412, 376],
  [428, 324],
  [750, 500],
  [570, 630],
];

export default function MacaronsDeCormery({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[550, 510]} radius={425} colour={palette.enamel} />
      {RINGS.map((at, shape) => (
        <Ring at={at} shape={shape} scale={1.42} />
      ))}
      <LooseCitrusSlice at={[170, 670]} fruit="orange" candied scale={1.4} />
      <OrangePeel at={[290, 600]} facing={30} />
      <OrangePeel at={[270, 570]} facing={-15} />
    </g>
  );
}
