import { stamp } from "../../kit/at";
import { linear } from "../../kit/paint";

export const ICE = linear(
  [
    [0, "#ffffff", 0.95],
    [1, "#a9d0e8", 0.85],
  ],
  30,
);

export const IceCube = stamp(() => (
  <g fill={ICE} stroke="#ffffff" stroke-width={3}>
    <path d="M-40-52-4-34V14L-40-6Z" />
    <path d="M40-50-4-34V14L40-4Z" fill="#9cc6e2" fill-opacity={0.85} />
    <path d="M-40-52 2-68 40-50-4-34Z" />
  </g>
));
