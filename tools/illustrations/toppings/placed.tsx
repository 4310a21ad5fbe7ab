import type { VNode } from "preact";
import { Shadow } from "../kit/light";
import { type Point, polar, times } from "../kit/maths";
import { spotsAt } from "../kit/surface";
import { type OverProps, type PieceProps, Pieces, type Topping } from "./topping";

type Garnish = Required<Pick<Topping, "colour" | "height" | "Piece">>;

/** Evenly round a ring, from the front, in the units of `pointOn`. */
export function around(reach: number, count: number): Point[] {
  return times(count, (index) => polar(reach, 90 + (index * 360) / count));
}

/** A topping whose pieces go on these points of a whole cake, in this order. */
export function placed({ colour, height, Piece }: Garnish, points: Point[]): Topping {
  const Resting = ({ variant }: PieceProps): VNode => (
    <g>
      <Shadow rx={30} />
      <Piece variant={variant} />
    </g>
  );
  function Over({ surface, progress }: OverProps): VNode {
    const spots = spotsAt(surface, points);
    return <Pieces spots={spots} progress={progress} scale={surface.scale} Piece={Resting} />;
  }
  return { colour, height, Over, Piece };
}
