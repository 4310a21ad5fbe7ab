import { darken } from "../../kit/colour";
import { Shadow, Volume } from "../../kit/light";
import { topFill } from "../../kit/paint";
import { groundSpice } from "./ground-spice";

const ROOT =
  "M-60-6C-66-22-48-30-34-28-36-44-28-58-14-54-2-50-8-36 2-32 10-36 12-54 28-54 44-52 38-36 34-28 48-34 66-28 64-14 60 0 40-4 26 2 6 10-14 2-30 6-44 10-56 6-60-6Z";
const SKIN = "#d9b57c";

const root = (
  <g>
    <Shadow rx={56} ry={14} />
    <Volume depth={6}>
      <path d={ROOT} fill={SKIN} />
    </Volume>
    <path
      d="M-34-24q6 14 0 26M-16-26q6 14 1 27M6-28q6 16 0 30M30-24q7 10 2 22M-31-40q10-5 21 0M14-42q10-1 21 5M47-27q5 10 1 22"
      fill="none"
      stroke={darken(SKIN, 0.35)}
      stroke-opacity={0.55}
      stroke-width={1.4}
    />
    <ellipse cx={-54} cy={-9} rx={9} ry={15} fill={topFill("#f4e08c")} />
  </g>
);

export default groundSpice("#dcb662", root);
