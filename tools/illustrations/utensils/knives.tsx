import type { VNode } from "preact";
import { BLADE, BLADE_EDGE, RivetedHandle, type Tool } from "./tool";

function Knife({ blade, bevel }: { blade: string; bevel: string }): VNode {
  return (
    <g>
      <path d={blade} fill={BLADE} stroke={BLADE_EDGE} stroke-width={1.6} />
      <path d={bevel} fill="none" stroke="#ffffff" stroke-opacity={0.7} stroke-width={5} />
      <RivetedHandle />
    </g>
  );
}

export const CHEF_KNIFE: Tool = {
  art: (
    <Knife
      blade="M-124-18H-330C-400-18-460-8-504 10-450 56-350 68-124 68Z"
      bevel="M-490 15C-436 52-350 63-130 63"
    />
  ),
  tip: [-390, 56],
};

export const PARING_KNIFE: Tool = {
  art: (
    <Knife
      blade="M-124-17H-220C-270-17-316-12-350 0-310 22-250 28-124 27Z"
      bevel="M-336 2C-300 18-250 23-130 22"
    />
  ),
  tip: [-346, 0],
};

const TEETH = "q8-9 16 0".repeat(29);

export const SERRATED_KNIFE: Tool = {
  art: <Knife blade={`M-124-18H-530C-566-18-586 4-588 34${TEETH}Z`} bevel="M-580 24H-130" />,
  tip: [-380, 32],
};
