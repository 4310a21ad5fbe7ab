import { stamp } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { linear } from "../kit/paint";
import { BLADE, BLADE_EDGE, type Tool, WoodenHandle } from "./tool";

/** The chocolatier's wide steel scraper. */
export const TRIANGLE: Tool = {
  art: (
    <g>
      <path
        d="M-130-12C-170-14-240-60-296-92L-350 76C-270 50-180 14-130 12Z"
        fill={BLADE}
        stroke={BLADE_EDGE}
        stroke-width={1.6}
      />
      <path d="M-294-84-344 70" stroke="#ffffff" stroke-opacity={0.7} stroke-width={4} />
      <WoodenHandle />
    </g>
  ),
  tip: [-322, -6],
};

export const DOUGH_SCRAPER_HEIGHT = 160;

/** A corne, standing with its rounded edge on the origin. */
export const DoughScraper = stamp(({ colour }: { colour: string }) => (
  <path
    d={`M-104 ${-DOUGH_SCRAPER_HEIGHT}H104q14 0 14 14V-70C118-10 60 0 0 0S-118-10-118-70V-146q0-14 14-14Z`}
    fill={linear(
      [
        [0, lighten(colour, 0.4)],
        [0.5, colour],
        [1, dim(colour, 0.15)],
      ],
      50,
    )}
    stroke={lighten(colour, 0.45)}
    stroke-width={3}
  />
));
