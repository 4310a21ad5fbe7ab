import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { backToFront, lerp, sample } from "../../kit/maths";
import { seeded } from "../../kit/random";
import { raised, round } from "../../kit/surface";
import { Raisin } from "../../toppings/fruit/dried-fruit";
import { batchOf } from "../batch";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf, fillingOf } from "./bake";
import { Coil, type CoilShape, onCoil } from "./coil";
import { garnished } from "./garnished";

const SPIRAL: CoilShape = { radius: 235, height: 44, rise: 16, turns: 3.2 };

type Props = BakeProps & { filling: string; raisins: boolean };

/** Lying on the origin, 480 wide. */
export const Escargot = stamp(({ bake, filling, raisins }: Props) => {
  const random = seeded("raisins");
  const spots = sample(raisins ? 21 : 0, (share) => ({
    at: onCoil(SPIRAL, Math.sqrt(lerp(0.03, 0.86, share)) + random.around(0.012), -0.52),
  }));
  return (
    <g>
      <Shadow rx={SPIRAL.radius * 0.94} opacity={0.48} />
      <Coil spiral={SPIRAL} bake={bake} filling={filling} />
      {backToFront(spots).map(({ at }, index) => (
        <Raisin
          at={at}
          shape={index % 4}
          turn={random.around(35)}
          scale={random.between(0.85, 1.15)}
        />
      ))}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = (
    <Escargot
      bake={bakeOf(layers)}
      filling={fillingOf(layers)}
      raisins={isApplied(layers, "raisins secs")}
    />
  );
  const footprint = round(SPIRAL.radius);
  return garnished(
    {
      art,
      footprint,
      height: 70,
      top: raised(footprint, 60),
      scale: 0.65,
      shows: ["raisins secs"],
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
