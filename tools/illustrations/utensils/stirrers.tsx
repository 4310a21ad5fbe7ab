import { WOOD } from "../kit/boards";
import { darken, dim, lighten } from "../kit/colour";
import { Gloss } from "../kit/light";
import { metalFill, radial, STEEL, wallFill } from "../kit/paint";
import { dot } from "../kit/paths";
import { arrangeOn, round } from "../kit/surface";
import { enamelFill } from "../places/enamel";
import { BLADE_EDGE, type Tool } from "./tool";

const PADDLE =
  "M84-16A16 16 0 0 1 84 16L-190 12C-250 14-262 44-330 48L-392 50Q-420 48-420 20L-412-28Q-408-50-384-50L-330-48C-262-44-250-14-190-12Z";
const GRAIN = "M-400-26Q-300-30-210-4M-406 2Q-280-4-100 2M-402 28Q-310 32-230 8";
const RUBBER_BLADE =
  "M-262-38Q-258-50-276-52L-410-58Q-428-58-428-40V0C-428 40-400 58-360 58L-276 52Q-258 50-262 38Z";
const STEEL_STEM = "M-230-7C-120-6 0-14 70-17A17 17 0 0 1 70 17C0 14-120 6-230 7";
const TINES =
  "C-250 8-254 36-290 36L-384 30V24L-302 22V15L-388 12V6L-302 4V-4L-388-6V-12L-302-15V-22L-384-24V-30L-290-36C-254-36-250-8-230-7Z";
const SCOOP = "C-254 8-262 46-312 46S-384 22-384 0-362-46-312-46-254-8-230-7Z";
const HOLLOW = radial(
  [
    [0, lighten(STEEL, 0.85)],
    [0.55, STEEL],
    [1, dim(STEEL, 0.35)],
  ],
  [0.6, 0.65],
  0.7,
);
const POLISHED = {
  fill: metalFill(lighten(STEEL, 0.2), 70),
  stroke: BLADE_EDGE,
  "stroke-width": 1.5,
};

export const WOODEN_SPATULA: Tool = {
  tip: [-372, 0],
  art: (
    <g>
      <path d={PADDLE} transform="translate(0 6)" fill={darken(WOOD, 0.34)} />
      <path d={PADDLE} fill={wallFill(darken(WOOD, 0.06), 90)} />
      <path
        d={GRAIN}
        fill="none"
        stroke={darken(WOOD, 0.35)}
        stroke-opacity={0.35}
        stroke-width={2}
      />
    </g>
  ),
};

export function maryse(rubber: string): Tool {
  const art = (
    <g>
      <path
        d="M-280-11 84-17A17 17 0 0 1 84 17L-280 11Z"
        fill={wallFill(lighten(WOOD, 0.15), 90)}
      />
      <path d={RUBBER_BLADE} fill={enamelFill(rubber, 90)} />
      <path
        d="M-260-17-350-10Q-368 0-350 10L-260 17Z"
        fill={enamelFill(lighten(rubber, 0.1), 90)}
      />
      <Gloss
        along={[
          [-410, -44],
          [-345, -43],
          [-280, -39],
        ]}
        width={4}
        opacity={0.5}
      />
    </g>
  );
  return { art, tip: [-392, 0] };
}

export const TABLE_FORK: Tool = {
  tip: [-378, 0],
  art: <path d={STEEL_STEM + TINES} {...POLISHED} />,
};

export const TABLESPOON: Tool = {
  tip: [-360, 0],
  art: (
    <g>
      <path d={STEEL_STEM + SCOOP} {...POLISHED} />
      <ellipse cx={-318} rx={58} ry={39} fill={HOLLOW} />
    </g>
  ),
};

export const SKIMMER: Tool = {
  tip: [-340, 0],
  art: (
    <g>
      <path d={`${STEEL_STEM}H-270V-7Z`} {...POLISHED} />
      <g transform="translate(-340)rotate(24)">
        <ellipse rx={116} ry={62} {...POLISHED} />
        <ellipse rx={108} ry={55} fill={HOLLOW} />
        <path
          d={arrangeOn(round(90), 28)
            .map(({ at }) => dot(at, 6, 3.5))
            .join("")}
          fill={dim(STEEL, 0.6)}
        />
      </g>
    </g>
  ),
};
