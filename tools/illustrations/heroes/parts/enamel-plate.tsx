import { stamp } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss, Shadow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { arc } from "../../kit/projection";

/** A coloured plate, which pale food needs behind it. Food stands at its origin. */
export const EnamelPlate = stamp(({ radius, colour }: { radius: number; colour: string }) => (
  <g>
    <Shadow at={[0, 12]} rx={radius * 0.92} />
    <Disc at={[0, 6]} radius={radius - 4} fill={dim(colour, 0.35)} />
    <Disc
      at={[0, -14]}
      radius={radius}
      fill={linear(
        [
          [0.1, dim(colour, 0.3)],
          [1, lighten(colour, 0.3)],
        ],
        60,
      )}
      stroke={lighten(colour, 0.7)}
      stroke-width={5}
    />
    <Disc
      at={[0, -4]}
      radius={radius * 0.92}
      fill={linear(
        [
          [0, lighten(colour, 0.18)],
          [1, colour],
        ],
        50,
      )}
    />
    <Gloss along={arc(radius * 0.955, -20, 40, [0, -10])} width={4} opacity={0.5} />
  </g>
));
