import { stamp } from "../../../kit/at";

export const IceCube = stamp(() => (
  <g stroke="#ffffff" stroke-width={3} stroke-opacity={0.85}>
    <path d="M-38-30 2-14V28L-36 10Z" fill="#d7ebf4" />
    <path d="M2-14 40-32 38 8 2 28Z" fill="#a9cde0" />
    <path d="M-38-30 0-47 40-32 2-14Z" fill="#f0f9fc" />
    <path d="M-27-14-26 2" fill="none" />
  </g>
));
