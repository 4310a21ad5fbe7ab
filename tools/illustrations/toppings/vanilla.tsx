import { At, stamp } from "../kit/at";
import { SHADOW } from "../kit/colour";
import { Gloss, Glow } from "../kit/light";
import { type Point, sample, sin, times } from "../kit/maths";
import { fluted } from "../kit/outlines";
import { linear, radial } from "../kit/paint";
import { curve, polygon, taper, wobble } from "../kit/paths";

const SPINE = sample(11, (share): Point => [(share - 0.5) * 420, 16 * sin(share * 200)]);

/** 420 long, lying across the origin. */
export const VanillaPod = stamp(() => (
  <g>
    <path d={taper(SPINE, 22, 6)} transform="translate(4 8)" fill={SHADOW} fill-opacity={0.18} />
    <path d={taper(wobble(SPINE, 1), 18, 6)} fill="#36200f" />
    <path d="M-208 0q-16-2-14-14" fill="none" stroke="#36200f" stroke-width={6} />
    <path
      d={curve(wobble(SPINE.slice(1, -1), 3, 1))}
      fill="none"
      stroke="#6b4526"
      stroke-width={2}
    />
    <At at={[0, -4]}>
      <Gloss along={SPINE.slice(2, 8)} width={1.8} opacity={0.45} />
    </At>
  </g>
));

export const VanillaFlower = stamp(() => (
  <g>
    <Glow at={[10, 22]} rx={100} colour={SHADOW} opacity={0.3} />
    <g transform="scale(1 0.78)">
      {times(5, (index) => (
        <At turn={index * 72 - 82}>
          <path
            d="M0 0C22-30 66-28 98 2 66 26 22 28 0 0Z"
            fill={linear([
              [0, "#e6d28e"],
              [0.45, "#fbf3d4"],
              [1, "#fffcee"],
            ])}
            stroke="#dcc992"
          />
          <path d="M20 0Q54-5 86 1" fill="none" stroke="#e3d29c" stroke-width={2} />
        </At>
      ))}
    </g>
    <At at={[-2, -6]}>
      <Glow at={[5, 8]} rx={36} ry={32} colour="#a9802a" />
      <path
        d={polygon(fluted(25, 8, 4))}
        fill={radial([
          [0, "#b8741a"],
          [0.45, "#efb93c"],
          [1, "#fbe9a0"],
        ])}
      />
      <ellipse cy={-4} rx={5} ry={7} fill="#fff6d6" />
    </At>
  </g>
));
