import { inset, rectangular } from "../kit/surface";
import type { Support } from "./place";
import { SiliconeMat } from "./silicone-mat";

const footprint = rectangular(450, 400);

export default {
  kind: "support",
  footprint,
  room: inset(footprint, 50),
  Under: () => <SiliconeMat over={footprint} />,
} satisfies Support;
