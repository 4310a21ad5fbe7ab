import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, type Point, polar, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, coatFill, linear, warmed } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Shine, specks } from "../../kit/shading";
import { Texture } from "../../kit/texture";

export const BALL_RADIUS = 80;
export const BALL_CENTRE: Point = [0, -66];

function ballOutline(shape: number, roughness: number): string {
  return blob(
    wobble(circle(BALL_RADIUS, 13), roughness, shape).map(([x, y]) =>
      add(BALL_CENTRE, [x, y * 0.94]),
    ),
  );
}

type Props = { colour: string; shape: number };

/** Rolled between the palms. It stands on the origin with its shadow. */
export const RolledBall = stamp(({ colour, shape, glossy }: Props & { glossy: boolean }) => (
  <g>
    <Shadow rx={70} ry={26} />
    <path d={ballOutline(shape, 1.6)} fill={coatFill(colour)} />
    {glossy && <Shine at={BALL_CENTRE} rx={76} ry={72} bounce={warmed(colour, 0.3)} />}
  </g>
));

/** The same ball, dented by the fork and matt with powder. */
export const Truffle = stamp(({ colour, shape }: Props) => {
  const random = seeded(shape);
  const outline = ballOutline(shape, 5);
  const powder = warmed(colour, 0.08);
  const dents = times(13, (index) => (
    <At
      at={add(BALL_CENTRE, polar(20 * Math.sqrt(index), index * 137 + shape * 50))}
      turn={random.between(-70, 10)}
    >
      <Glow rx={random.between(20, 36)} ry={12} colour={darken(colour, 0.5)} opacity={0.4} />
      <Glow at={[0, -11]} rx={28} ry={9} colour={warmed(colour, 0.55)} opacity={0.45} />
    </At>
  ));
  return (
    <g>
      <Shadow rx={72} ry={27} opacity={0.6} />
      <Texture of="powder">
        <path d={outline} fill={coatFill(powder)} />
        <g clip-path={clip(outline)}>{dents}</g>
        <path
          d={outline}
          fill={linear(
            [
              [0.35, "#2a140c", 0],
              [1, "#2a140c", 0.55],
            ],
            68,
          )}
        />
      </Texture>
      <path
        d={specks({ at: [-8, -78], rx: 64, ry: 58 }, 170, 0.9, shape)}
        fill={warmed(colour, 0.6)}
        fill-opacity={0.55}
      />
    </g>
  );
});
