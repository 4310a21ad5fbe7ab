import { stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { lerp, polar, sample } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { linear, radial } from "../../kit/paint";
import { polygon, taper } from "../../kit/paths";
import { evenly, ovalArc, plump } from "../../kit/shading";

const KIWI_RADIUS = 48;
const SEEDS = 19;

/** Half a wheel standing on its cut edge, 96 wide. */
export const KiwiSlice = stamp(() => {
  const face = polygon(sector(KIWI_RADIUS, 180, 360));
  const angles = sample(SEEDS, (share) => lerp(187, 353, share));
  const ray = (angle: number, from: number, to: number, width: number): string =>
    taper(
      sample(3, (share) => polar(lerp(from, to, share), angle)),
      width,
    );
  return (
    <g>
      <path d={face} transform="translate(3 -4)" fill="#56862a" />
      <path
        d={face}
        fill={radial(evenly("#d9e58c", "#7fae34", "#93c042", "#6f9f30"), [0.5, 1], 0.9)}
      />
      <path
        d={angles.map((angle) => ray(angle + 4, 10, 43, 1.5)).join("")}
        fill="#e6efb0"
        fill-opacity={0.6}
      />
      <path d={polygon(sector(13, 180, 360))} fill="#f3f3c8" />
      <path
        d={angles
          .map((angle, index) => ray(angle, 16 + (index % 2) * 5, 22 + (index % 2) * 5, 2.6))
          .join("")}
        fill="#261c12"
      />
      <Gloss along={ovalArc({ rx: 38 }, 200, 255)} width={2.2} opacity={0.7} />
    </g>
  );
});

/** A curved slice standing on one tip, 95 high. */
export const MangoSlice = stamp(() => (
  <g>
    <path
      d="M-6 4C-42-20-36-72 16-95 22-60 24-24-6 4Z"
      fill={plump(["#ffdc6a", "#fbb82c", "#ee921c", "#d87414"])}
    />
    <path
      d="M-6 4C12-26 12-60 16-95 30-60 30-16-6 4Z"
      fill={linear(evenly("#f3a022", "#d87414"), 70)}
    />
    <Gloss along={ovalArc({ at: [16, -38], rx: 38, ry: 48 }, 170, 240)} width={2.6} />
  </g>
));
