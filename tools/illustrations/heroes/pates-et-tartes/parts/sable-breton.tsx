import { stamp } from "../../../kit/at";
import { browning } from "../../../kit/colour";
import { roundWall } from "../../../kit/cylinder";
import { times } from "../../../kit/maths";
import { Mottle } from "../../../kit/mottle";
import { radial, wallFill } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import { pathOf, round } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";

type Size = { radius: number; height: number };

/** A thick, airy disc on the origin, whose edge has climbed its ring. It has no shadow. */
export const SableBreton = stamp(({ radius, height }: Size) => {
  const random = seeded("pores");
  const top = pathOf(round(radius, { at: [0, -height] }));
  const pores = times(Math.round(radius / 2), () => {
    const size = random.between(1, 3.6);
    return dot(
      onEllipse(radius - 4, random.between(8, 172), [0, -random.between(4, height - 8)]),
      size * 1.3,
      size,
    );
  });
  return (
    <g>
      <Texture of="sponge">
        <path d={roundWall(radius - 2, height + 1, radius)} fill={wallFill(browning(0.45))} />
        <path d={pores.join("")} fill={browning(0.78)} fill-opacity={0.5} />
      </Texture>
      <Texture of="crust">
        <path
          d={top}
          fill={radial([
            [0, "#f5cf78"],
            [0.72, "#ecb85c"],
            [0.87, browning(0.5)],
            [0.94, browning(0.26)],
            [1, browning(0.42)],
          ])}
        />
        <Mottle d={top} colour={browning(0.55)} size={50} cover={0.35} opacity={0.55} />
      </Texture>
    </g>
  );
});
