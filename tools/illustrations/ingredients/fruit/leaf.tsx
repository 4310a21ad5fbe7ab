import { stamp } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { linear } from "../../kit/paint";
import { evenly } from "../../kit/shading";

const GREEN = "#5c8a3c";

/** Its stalk is on the origin and its tip 80 to the right. */
export const FruitLeaf = stamp(() => (
  <g>
    <path
      d="M0 0C16-24 54-24 80-2 56 20 18 20 0 0Z"
      fill={linear(evenly(lighten(GREEN, 0.3), GREEN, dim(GREEN, 0.35)), 80)}
    />
    <path
      d="M0 0Q40-6 76-2M18-2l12-10M34-4l12-9M50-4l9-6M20-2l12 11M38-3l12 10"
      fill="none"
      stroke={lighten(GREEN, 0.5)}
      stroke-width={1.2}
      stroke-opacity={0.7}
    />
  </g>
));
