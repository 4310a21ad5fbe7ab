import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { CastShadow, Glow, Volume } from "../../kit/light";
import { add, lerp, type Point, polar, rotated, sample } from "../../kit/maths";
import { shifted, turned } from "../../kit/outlines";
import { blob, taper, wobble } from "../../kit/paths";
import { type Oval, oval } from "../../kit/silhouettes";
import { type BakeProps, shadeOf, toneOf } from "./bake";
import { Crust, SHELTERED } from "./crust";
import { Honeycomb } from "./honeycomb";
import { Lamination, slivers } from "./lamination";

type PlacedOval = Oval & { at: Point; turn: number };

/** One turn of the rolled triangle: its egg-washed skin, and the foot of its cut edge. */
type Roll = { skin: PlacedOval; foot: PlacedOval };

const SHIELD: PlacedOval = {
  at: [0, -128],
  rx: 92,
  ry: 166,
  pinch: 0.42,
  roundness: 0.84,
  turn: -3,
};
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

type Lying = BakeProps & { facing: number };

/** On the right horn, each roll hides the lit side of the next, which needs a highlight of its own. */
function Sheen({ skin, bake, facing }: Lying & { skin: PlacedOval }): VNode {
  const shoulder = rotated(
    add(skin.at, rotated([skin.rx * 0.46, -skin.ry * 0.42], skin.turn)),
    facing,
  );
  const glints = [-1, 0, 1].map((side) => {
    const half = skin.ry * (0.24 - 0.09 * Math.abs(side));
    const streak: Point[] = [
      [3, -half],
      [-1, 0],
      [0, half],
    ];
    return taper(
      shifted(turned(shifted(streak, [side * 9, side * 6]), skin.turn + facing), shoulder),
      4.5 - 2 * Math.abs(side),
    );
  });
  return (
    <g>
      <Glow
        at={shoulder}
        rx={skin.rx * 0.4}
        ry={skin.ry * 0.46}
        turn={skin.turn + facing}
        colour={toneOf(bake, 0.15)}
        opacity={bake.shine * 0.7}
      />
      <path d={glints.join("")} fill={LIGHT} fill-opacity={bake.shine * 0.6} />
    </g>
  );
}

function OneRoll({ roll: { skin, foot }, bake, facing }: Lying & { roll: Roll }): VNode {
  const outline = (shape: Oval): Point[] => turned(oval(shape), facing);
  const contour = (reach: number): Point[] => outline({ ...skin, rx: skin.rx * reach });
  const seed = skin.at.join();
  const creases = sample(6, (share) => slivers(contour(lerp(0.25, 0.92, share)), 3, seed + share));
  return (
    <g>
      <Lamination
        from={outline(foot)}
        to={outline(skin)}
        leaves={Math.round(skin.ry / 26) + 1}
        bake={bake}
        gap={4.4}
      />
      <Crust
        d={blob(wobble(outline(skin), 1.6, seed))}
        bake={bake}
        depth={Math.min(skin.rx, skin.ry) * 0.34}
        paleFoot={1.5}
      >
        <path d={creases.join("")} fill={SHELTERED} fill-opacity={0.18} />
      </Crust>
      {skin.at[0] > 0 && <Sheen skin={skin} bake={bake} facing={facing} />}
    </g>
  );
}

function Rolls({ rolls, bake, facing }: Lying & { rolls: Roll[] }): VNode {
  const shadow = rolls
    .map(({ foot }) =>
      blob(
        turned(oval({ ...foot, at: add(foot.at, [0, foot.ry * 0.4]), ry: foot.ry * 0.64 }), facing),
      ),
    )
    .join("");
  return (
    <g>
      <CastShadow d={shadow} height={14} opacity={0.55} />
      <Volume depth={26} shade={shadeOf(bake)} shadeOpacity={0.32} lightOpacity={0}>
        {rolls.map((roll) => (
          <OneRoll roll={roll} bake={bake} facing={facing} />
        ))}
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
