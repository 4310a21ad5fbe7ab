import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { circle, shifted } from "../../kit/outlines";
import { ballFill, clip } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { plump, type Tones } from "../../kit/shading";
import { Chunk } from "../chunk";

const KERNEL: Tones = ["#d5df8a", "#a3bb54", "#75923a", "#566e2a"];
const SKIN = "#8a4a5a";
const OUTLINE = "M-23 0C-23-9-13-13-2-13 10-13 21-7 24 0 21 8 10 13-2 13-14 13-23 9-23 0Z";

/** A kernel with some of its purple skin, centred on the origin: 47 long and 26 wide. */
export const Pistachio = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const centre: Point = [random.pick([-17, -12, 16]), random.between(2, 9)];
  const skin = wobble(shifted(circle(14, 14), centre), 3, shape);
  return (
    <g>
      <path d={OUTLINE} fill={plump(KERNEL)} />
      <path d="M-20 1Q0-5 23 0 0-2-20 1Z" fill={KERNEL[3]} fill-opacity={0.55} />
      <path d={polygon(skin)} clip-path={clip(OUTLINE)} fill={ballFill(SKIN)} fill-opacity={0.85} />
      <Glow at={[-6, -7]} rx={13} ry={4.5} turn={-6} opacity={0.55} />
    </g>
  );
});

/** A chopped bit standing on the origin, 18 wide. */
export const PistachioNib = stamp(({ shape }: { shape: number }) => (
  <Chunk
    colour={shape % 2 === 0 ? KERNEL[1] : "#b9c964"}
    skin={shape % 3 === 0 ? SKIN : undefined}
    shape={shape}
    scale={0.44}
    rough
  />
));
