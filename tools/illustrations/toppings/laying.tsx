import type { VNode } from "preact";
import { SHADOW } from "../kit/colour";
import { Glow } from "../kit/light";
import { clamp, polar, times } from "../kit/maths";
import {
  arrangeOn,
  inset,
  narrowerHalf,
  pointOn,
  raised,
  type Spot,
  type Surface,
  scatterOn,
} from "../kit/surface";
import { type OverProps, Pieces, type Topping } from "./topping";

const MOST_PIECES = 170;
/** Large pieces are strewn more evenly, so that they do not land on one another. */
const DISORDER = { small: 0.5, large: 0.2 };
const LARGE_RADIUS = 20;

/** The surface's scale, or less where a piece of this radius would not fit. */
export function fittingScale(surface: Surface, radius: number): number {
  return Math.min(surface.scale, Math.max(1, narrowerHalf(surface)) / radius);
}

/** Like `inset`, but it stays on the slope of a dome and clear of a hole. */
export function within(surface: Surface, margin: number): Surface {
  const cut = Math.min(
    margin / Math.max(1, narrowerHalf(surface)),
    surface.hole > 0 ? (1 - surface.hole) / 2 : 1,
  );
  const kept = 1 - cut;
  return {
    ...raised(inset(surface, cut * narrowerHalf(surface)), surface.dome * (1 - kept ** 2)),
    dome: surface.dome * kept ** 2,
    hole: surface.hole > 0 ? Math.min(1, (surface.hole + cut) / kept) : 0,
  };
}

/** How many things fit on a surface when they are `spacing` apart. */
export function countOn(
  { shape, halfWidth, halfDepth, hole }: Surface,
  spacing: number,
  least = 1,
  most = MOST_PIECES,
): number {
  const area = halfWidth * halfDepth * (shape === "round" ? Math.PI * (1 - hole ** 2) : 4);
  return clamp(Math.round(area / spacing ** 2), least, most);
}

type InPieces = Required<Omit<Topping, "whenBaked">>;

type Loose = Omit<InPieces, "Over"> & {
  /** Half the width of a piece. */
  radius: number;
  /** The distance from one piece to the next. */
  spacing: number;
  /** The colour of the shade or juice under each piece. What is too thin to cast any has null. */
  stain?: string | null;
};

function resting({ Piece, radius, stain = SHADOW }: Loose): Loose["Piece"] {
  if (stain === null) return Piece;
  const shade = (
    <Glow
      at={[radius * 0.16, radius * 0.04]}
      rx={radius * 1.4}
      ry={radius * 0.72}
      colour={stain}
      opacity={0.55}
    />
  );
  return ({ variant }) => (
    <>
      {shade}
      <Piece variant={variant} />
    </>
  );
}

function laid(
  loose: Loose,
  spotsOn: (surface: Surface, scale: number, variant: number) => Spot[],
): InPieces {
  const { colour, height, radius, Piece } = loose;
  const Resting = resting(loose);
  function Over({ surface, progress, variant }: OverProps): VNode {
    const scale = fittingScale(surface, radius);
    return (
      <Pieces
        spots={spotsOn(surface, scale, variant)}
        progress={progress}
        scale={scale}
        firstVariant={variant}
        Piece={Resting}
      />
    );
  }
  return { colour, height, Over, Piece };
}

/** A topping that is sprinkled. Whatever its size, a surface gets from `least` to `most` pieces. */
export function strewn(loose: Loose & { least?: number; most?: number }): InPieces {
  return laid(loose, (surface, scale, variant) =>
    scatterOn(
      within(surface, loose.radius * scale * 0.7),
      countOn(surface, loose.spacing * scale, loose.least, loose.most),
      loose.colour + variant,
      loose.radius < LARGE_RADIUS ? DISORDER.small : DISORDER.large,
    ),
  );
}

/** A topping that is set out by hand, in rings or rows. */
export function arranged(loose: Loose): InPieces {
  return laid(loose, (surface, scale) =>
    arrangeOn(within(surface, loose.radius * scale), loose.spacing * scale),
  );
}

/** Spots around one ring, in the order in which they are laid, each with its direction from the centre. */
export function spotsAround(
  surface: Surface,
  reach: number,
  count: number,
): (Spot & { angle: number })[] {
  return times(count, (index) => {
    const angle = 270 + (index * 360) / count;
    const local = polar(reach, angle);
    return {
      at: pointOn(surface, local),
      local,
      order: index / count,
      angle: angle + surface.turn,
    };
  });
}
