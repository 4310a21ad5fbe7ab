import { stamp } from "../../kit/at";
import { brightness, darken } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { backToFront, lerp, pointAt, sample, times } from "../../kit/maths";
import { curve, line } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";

const COIL_WIDTH = 44;

/** A disc piped from its centre outwards, lying on the origin with its shadow. */
export const SpiralDisc = stamp(({ radius, colour }: { radius: number; colour: string }) => {
  const halfTurns = Math.round((radius / COIL_WIDTH) * 2.2);
  const reach = radius - COIL_WIDTH / 2;
  const coils = times(halfTurns, (half) => {
    const points = sample(13, (share) => {
      const position = half + lerp(-0.01, 1.01, share);
      return onEllipse((reach * position) / halfTurns, position * 180, [0, -COIL_WIDTH * 0.3]);
    });
    return { points, at: pointAt(points, 6) };
  });
  const shade = brightness(colour) > 0.9 ? 0.16 : 0.26;
  const tail = coils.at(-1)?.points.slice(-2) ?? [];
  return (
    <g>
      <Shadow rx={radius * 0.9} />
      <Disc radius={reach - COIL_WIDTH / 2} at={[0, -8]} fill={darken(colour, shade)} />
      <Cord d={line(tail)} width={COIL_WIDTH} colour={colour} shade={shade} />
      {backToFront(coils).map(({ points }) => (
        <Cord d={curve(points)} width={COIL_WIDTH} colour={colour} shade={shade} cap="butt" />
      ))}
    </g>
  );
});
