import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { backToFront } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { evenly, plump, specks, type Tones } from "../../kit/shading";
import { narrowerHalf } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { spotsAround } from "../laying";
import { type OverProps, type PieceProps, Pieces, type Topping } from "../topping";

const WHITES: Tones = ["#ffffff", "#fbf6ea", "#eadfc8", "#d8c8a8"];
/** The radius of the dish that three of them fill. */
const ROOM = 185;

/** An oval with the ridge that the spoon leaves, 170 long. */
const PoachedWhite = stamp(() => (
  <g>
    <Shadow at={[0, 4]} rx={74} ry={26} opacity={0.26} />
    <path
      d="M-86-12C-70-54-20-74 24-66 58-60 80-36 88-14 66 16 20 26-16 24-48 22-76 10-86-12Z"
      fill={plump(WHITES)}
    />
    <path
      d="M-86-12C-40-42 36-46 88-14 66 16 20 26-16 24-48 22-76 10-86-12Z"
      fill={linear(evenly(WHITES[1], WHITES[2], WHITES[3]), 60)}
      fill-opacity={0.6}
    />
    <path d="M-84-13C-40-46 36-49 86-15 36-44-40-40-84-13Z" fill={WHITES[0]} />
    <path
      d={specks({ at: [0, -16], rx: 64, ry: 32 }, 46, 1)}
      fill={WHITES[3]}
      fill-opacity={0.45}
    />
  </g>
));

function Piece({ variant }: PieceProps): VNode {
  return <PoachedWhite turn={leanOf(variant) / 3} />;
}

function Over({ surface, progress }: OverProps): VNode {
  return (
    <Pieces
      spots={backToFront(spotsAround(surface, 0.58, 3))}
      progress={progress}
      scale={narrowerHalf(surface) / ROOM}
      Piece={Piece}
    />
  );
}

export default { colour: COLOURS.blanc, height: 70, Over, Piece } satisfies Topping;
