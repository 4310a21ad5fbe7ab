import { At, stamp } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { ballFill, linear } from "../../kit/paint";
import { evenly } from "../../kit/shading";

const PETALS = [
  { turn: -32, scale: 1, shade: 0.2 },
  { turn: 32, scale: 1, shade: 0.12 },
  { turn: -98, scale: 0.92, shade: 0 },
  { turn: 98, scale: 0.92, shade: 0.04 },
  { turn: 180, scale: 1.08, shade: 0 },
];
const PETAL = "M0 0C-10-8-24-20-19-34-16-43-5-43 0-41 6-44 17-42 20-33 23-20 10-8 0 0Z";

/** A five-petalled flower that faces the viewer, 84 wide, centred on the origin. */
export const Violet = stamp(({ colour }: { colour: string }) => (
  <g>
    {PETALS.map(({ turn, scale, shade }) => (
      <At turn={turn} scale={scale}>
        <path d={PETAL} transform="scale(1.07 1.02)" fill={dim(colour, 0.5)} fill-opacity={0.3} />
        <path
          d={PETAL}
          fill={linear(
            evenly(lighten(dim(colour, shade), 0.25), dim(colour, shade), lighten(colour, 0.7)),
            90,
          )}
        />
        <path d="M0-6V-24M-2-6-8-20M2-6 8-20" fill="none" stroke="#38204e" stroke-opacity={0.5} />
      </At>
    ))}
    <circle r={4.5} fill={ballFill("#f2c23e")} />
  </g>
));
