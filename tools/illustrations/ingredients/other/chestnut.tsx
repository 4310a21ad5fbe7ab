import { stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { wallFill } from "../../kit/paint";
import { plump } from "../../kit/shading";

const SHELL = "M0-58C8-48 34-44 34-20 34-4 20 2 0 2S-34-4-34-20C-34-44-8-48 0-58Z";

/** Standing on the origin, 68 wide and 60 high. */
export const Chestnut = stamp(() => (
  <g>
    <path d={SHELL} fill={plump(["#b8683a", "#7e3a1c", "#4c1e0e", "#582612"])} />
    <path d="M-31-10C-18-20 18-20 31-10 24 6-24 6-31-10Z" fill={wallFill("#d2b080")} />
    <Gloss
      along={[
        [-24, -24],
        [-19, -37],
        [-6, -46],
      ]}
      width={3}
      opacity={0.6}
    />
  </g>
));
