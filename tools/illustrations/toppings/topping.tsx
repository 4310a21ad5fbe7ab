import type { VNode } from "preact";
import { At } from "../kit/at";
import type { Spot, Surface } from "../kit/surface";

export type PieceProps = {
  /** A whole number that tells one piece from its neighbours. */ variant: number;
};

export type OverProps = {
  /** Of any size: a whole tart, a chou, the level in a bowl. */
  surface: Surface;
  /** How much has been laid, from 0 to 1. */
  progress: number;
  /** A whole number that tells one surface from its neighbours. */
  variant: number;
};

export type Topping = {
  /** For wherever it is seen as a mass: a stream, a bowlful, a layer in a glass. */
  colour: string;
  /** How far it rises above its surface, at scale 1. */
  height: number;
  Over(props: OverProps): VNode;
  /** One of it, standing on the origin at scale 1, for a hand to hold or drop. A finish has none. */
  Piece?(props: PieceProps): VNode;
  /** What is drawn in its place once the pastry is golden. */
  whenBaked?: Topping;
};

export function changedByBaking(draw: (baked: boolean) => Topping): Topping {
  return { ...draw(false), whenBaked: draw(true) };
}

type PiecesProps = {
  spots: Spot[];
  progress: number;
  scale: number;
  firstVariant?: number;
  Piece(props: PieceProps): VNode;
};

/** One piece on each of the spots that the cook has reached. */
export function Pieces({ spots, progress, scale, firstVariant = 0, Piece }: PiecesProps): VNode {
  return (
    <g>
      {spots.map(
        ({ at, order }, index) =>
          order < progress && (
            <At at={at} scale={scale}>
              <Piece variant={firstVariant + index} />
            </At>
          ),
      )}
    </g>
  );
}
