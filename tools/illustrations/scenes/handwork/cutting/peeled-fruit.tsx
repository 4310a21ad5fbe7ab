import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Gloss, Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, cos, heading, ORIGIN, pointAt, sample, sin } from "../../../kit/maths";
import { ballFill, clip } from "../../../kit/paint";
import { dot, polygon, xy } from "../../../kit/paths";
import { round, scatterOn } from "../../../kit/surface";

type Peelable = { outline: string; skin: string; blush: string; flesh: string; stalk?: Point };

/** By ingredient id. Each is about 260 wide, around the origin. */
export const PEELABLE = {
  pomme: {
    outline:
      "M0-104C50-140 138-110 136-10 134 70 80 134 30 124Q0 116-30 124C-80 134-134 70-136-10-138-110-50-140 0-104Z",
    skin: "#d9b840",
    blush: "#c4382c",
    flesh: "#f6ebbe",
    stalk: [0, -92],
  },
  poire: {
    outline:
      "M0-186C50-186 52-120 76-80 100-44 130-10 128 44 126 110 60 134 0 130-60 134-126 110-128 44-130-10-100-44-76-80-52-120-50-186 0-186Z",
    skin: "#b5bd4c",
    blush: "#c08a3a",
    flesh: "#f7f0d0",
    stalk: [0, -178],
  },
  mangue: {
    outline:
      "M-20-160C70-170 136-80 132 10 128 100 50 150-20 144-70 140-70 110-100 60-150-30-120-150-20-160Z",
    skin: "#8fa83c",
    blush: "#d0482e",
    flesh: "#f7b93a",
  },
  orange: { outline: dot(ORIGIN, 134, 128), skin: "#f39222", blush: "#e6761a", flesh: "#fbe6b8" },
  rhubarbe: {
    outline: "M-330 44Q-100 6 170-6L176 66Q-100 80-322 116Z",
    skin: "#c85a5c",
    blush: "#c22f48",
    flesh: "#dfe2a8",
  },
} satisfies Record<string, Peelable>;

/** Where the peel leaves the fruit. */
export const PEEL_ROOT: Point = [96, 10];

const STILL_COVERED = "M-340-40H-140Q-40 50 96 26V-14Q124-22 160-50V200H-340Z";
const RIBBON = 32;

/** A corkscrew that shows its skin on one turn and its flesh on the next. */
function Peel({ blush, flesh }: Peelable): VNode {
  const spine = sample(56, (share) =>
    add(PEEL_ROOT, [share * 90 + 44 * sin(share * 900), share * 250 - 12 * (1 - cos(share * 900))]),
  );
  const strips = spine.slice(1).map((to, index) => {
    const from = pointAt(spine, index);
    const facing = cos(heading(from, to));
    const paint = darken(facing > 0 ? blush : flesh, 0.22 * (1 - Math.abs(facing)));
    const corners = [
      add(from, [0, -RIBBON / 2]),
      add(to, [0, -RIBBON / 2]),
      add(to, [0, RIBBON / 2]),
      add(from, [0, RIBBON / 2]),
    ];
    return {
      isSkin: facing > 0,
      art: <path d={polygon(corners)} fill={paint} stroke={paint} stroke-width={2} />,
    };
  });
  return (
    <g>
      {strips.map(({ isSkin, art }) => !isSkin && art)}
      {strips.map(({ isSkin, art }) => isSkin && art)}
    </g>
  );
}

export function HalfPeeled(fruit: Peelable): VNode {
  const { outline, skin, blush, flesh, stalk } = fruit;
  const facets = [-130, -88, -46].map((y) => `M-140 ${y - 30}Q0 ${y + 60} 140 ${y - 20}`).join("");
  return (
    <g>
      <path d={outline} fill={ballFill(flesh)} />
      <g clip-path={clip(outline)}>
        <path
          d={facets}
          fill="none"
          stroke={darken(flesh, 0.2)}
          stroke-opacity={0.5}
          stroke-width={2.5}
        />
        <g clip-path={clip(STILL_COVERED)}>
          <path d={outline} fill={ballFill(skin)} />
          <Glow at={[-10, 50]} rx={260} ry={130} colour={blush} opacity={0.95} />
          <path
            d={scatterOn(round(130, { at: [0, 60] }), 60)
              .map(({ at }) => dot(at, 1.3))
              .join("")}
            fill={flesh}
            fill-opacity={0.5}
          />
          <Gloss
            along={[
              [-108, 20],
              [-96, 56],
              [-70, 88],
            ]}
            opacity={0.45}
          />
        </g>
      </g>
      {stalk && <Glow at={stalk} rx={34} colour={darken(skin, 0.3)} opacity={0.9} />}
      {stalk && (
        <path d={`M${xy(stalk)}q-2-30 16-48`} fill="none" stroke="#5e3d20" stroke-width={8} />
      )}
      <Peel {...fruit} />
    </g>
  );
}
