import type { VNode } from "preact";
import { browning } from "../../../kit/colour";
import { lerp, polar, sample, times } from "../../../kit/maths";
import { taper, wobble } from "../../../kit/paths";
import { seeded } from "../../../kit/random";
import { pointOn, type Surface } from "../../../kit/surface";

type CrustCracksProps = {
  top: Surface;
  /** The share of the radius within which the crust has given way. */
  reach: number;
  width: number;
  colour: string;
};

const CRACKS = 11;

export function CrustCracks({ top, reach, width, colour }: CrustCracksProps): VNode {
  const random = seeded("cracks");
  const cracks = times(CRACKS, (index) => {
    const [from, to] = [random.between(0.55, 1), random.between(0.55, 1)];
    const spine = sample(7, (share) =>
      pointOn(top, polar(reach * lerp(from, to, share), ((index + share * 1.3) * 360) / CRACKS)),
    );
    return taper(wobble(spine, 3, index), width);
  }).join("");
  return (
    <g>
      <path d={cracks} transform="translate(-1 -2)" fill={browning(0.55)} fill-opacity={0.7} />
      <path d={cracks} fill={colour} />
    </g>
  );
}
