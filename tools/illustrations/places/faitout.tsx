import { At } from "../kit/at";
import { metalFill, STEEL } from "../kit/paint";
import type { Vessel } from "./place";
import { potOf } from "./pot";

/** It is filled less than a saucepan, so that hot oil has room to foam. */
const SAFE_SHARE = 0.75;

const handle = (
  <path
    d="M290-244C396-268 396-168 290-184"
    fill="none"
    stroke={metalFill(STEEL)}
    stroke-width={17}
  />
);

const pot = potOf({
  radius: 310,
  footRadius: 300,
  height: 250,
  inside: STEEL,
  outside: STEEL,
  handle: (
    <g>
      {handle}
      <At mirror>{handle}</At>
    </g>
  ),
});

export default { ...pot, surfaceAt: (level) => pot.surfaceAt(level * SAFE_SHARE) } satisfies Vessel;
