import { At, stamp } from "../kit/at";
import { dim } from "../kit/colour";
import { radial } from "../kit/paint";
import { Plate, PORCELAIN } from "../kit/plate";
import { pathOf } from "../kit/surface";
import { bowlOf } from "../places/bowl";
import { Filled } from "../places/filled";
import type { PlaceProps } from "../places/place";

const CUP = bowlOf({ radius: 82, height: 88, inside: PORCELAIN });
const CREMA = radial([
  [0, "#5a3018"],
  [0.6, "#84502a"],
  [0.88, "#c08d55"],
  [1, "#8a5428"],
]);

export const CoffeeCup = stamp(({ palette }: PlaceProps) => (
  <g>
    <Plate radius={135} />
    <At at={[0, -8]}>
      <path
        d="M72-66C126-84 126-18 52-14"
        fill="none"
        stroke={dim(palette.enamel, 0.2)}
        stroke-width={13}
      />
      <Filled vessel={CUP} palette={palette}>
        <path d={pathOf(CUP.surfaceAt(0.84))} fill={CREMA} />
      </Filled>
    </At>
  </g>
));
