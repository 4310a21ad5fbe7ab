import { stamp } from "../../kit/at";
import { wallFill } from "../../kit/paint";

/** Rises 30 from the origin. */
export const Stalk = stamp(() => (
  <path d="M-2 0C-3-12 0-24 5-31l6 3C5-20 3-10 3 0Z" fill={wallFill("#6f4a26")} />
));
