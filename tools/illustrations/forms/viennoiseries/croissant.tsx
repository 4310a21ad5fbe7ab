import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { CastShadow, Volume } from "../../kit/light";
import { add, type Point, polar, sample } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { type Bake, type BakeProps, shadeOf } from "./bake";
import { Crust, SHELTERED } from "./crust";
import { Honeycomb } from "./honeycomb";
import { Lamination, slivers } from "./lamination";
import { type Oval, oval } from "./silhouettes";

/** One turn of the rolled triangle: its egg-washed skin, and the foot of its cut edge. */
type Roll = { skin: Oval; foot: Oval };

const SHIELD: Oval = { at: [0, -128], rx: 92, ry: 166, pinch: 0.42, roundness: 0.84, turn: -3 };
const MIDDLE: Roll = {
  skin: SHIELD,
  foot: { ...SHIELD, at: [0, -122], rx: 140, ry: 158, pinch: 0.24, roundness: 0.78 },
};

/** The right horn from its tip inwards. `edge` is the width of the lamination on show. */
const HORN = [
  { x: 330, y: -6, rx: 58, ry: 45, turn: 48, edge: 12 },
  { x: 284, y: -46, rx: 58, ry: 76, turn: 36, edge: 22 },
  { x: 218, y: -78, rx: 68, ry: 110, turn: 25, edge: 30 },
  { x: 128, y: -107, rx: 80, ry: 141, turn: 15, edge: 38 },
];

/** The points of an oval that face the light. */
const LIT_ARC = [20, 28] as const;

function horn(side: 1 | -1): Roll[] {
  return HORN.map(({ x, y, rx, ry, turn, edge }) => {
    const at: Point = [x * side, y];
    const skin = { at, rx, ry, turn: turn * side, pinch: 0.14, roundness: 0.82 };
    return {
      skin,
      foot: { ...skin, at: add(at, polar(edge * side, (turn + 8) * side)), ry: ry * 0.9 },
    };
  });
}

function Rolls({ rolls, bake, facing }: { rolls: Roll[]; bake: Bake; facing: number }): VNode {
  const outline = (shape: Oval): Point[] => turned(oval(shape), facing);
  const shadow = rolls.map(({ foot }) =>
    blob(outline({ ...foot, at: add(foot.at ?? [0, 0], [0, foot.ry * 0.4]), ry: foot.ry * 0.64 })),
  );
  return (
    <g>
      <CastShadow d={shadow.join("")} height={16} opacity={0.5} />
      <Volume depth={26} shade={shadeOf(bake)} shadeOpacity={0.4} lightOpacity={0}>
        {rolls.map(({ skin, foot }, index) => {
          const creases = sample(5, (share) =>
            slivers(outline({ ...skin, rx: skin.rx * (0.25 + share * 0.66) }), 3, index + share),
          );
          return (
            <g>
              <Lamination
                from={outline(foot)}
                to={outline(skin)}
                leaves={Math.round(skin.ry / 26) + 1}
                bake={bake}
              />
              <Crust
                d={blob(wobble(outline(skin), 1.6, index))}
                bake={bake}
                depth={Math.min(skin.rx, skin.ry) * 0.34}
                paleFoot={0.8}
              >
                <path d={creases.join("")} fill={SHELTERED} fill-opacity={0.16} />
              </Crust>
              {[0.5, 0.68].map((reach) => (
                <path
                  d={slivers(
                    outline({ ...skin, rx: skin.rx * reach, ry: skin.ry * 0.8 }).slice(...LIT_ARC),
                    3.4,
                    index + reach,
                  )}
                  fill={LIGHT}
                  fill-opacity={bake.shine * 0.7}
                />
              ))}
            </g>
          );
        })}
      </Volume>
    </g>
  );
}

type Props = BakeProps & { facing?: number };

/** Lying on the origin with its horns towards the viewer: 800 wide and 300 high. */
export const Croissant = stamp(({ bake, facing = 0 }: Props) => (
  <Rolls rolls={[...horn(-1), ...horn(1), MIDDLE]} bake={bake} facing={facing} />
));

/** The right half, with its cut face over the origin. */
export const HalfCroissant = stamp(({ bake }: BakeProps) => (
  <g>
    <g transform="scale(0.86 1)">
      <Rolls rolls={[...horn(1), MIDDLE]} bake={bake} facing={-20} />
    </g>
    <Honeycomb
      face={{ at: [-74, -106], rx: 140, ry: 148, pinch: -0.12, roundness: 0.92, turn: 4 }}
      bake={bake}
    />
  </g>
));
