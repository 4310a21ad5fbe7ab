import type { VNode } from "preact";
import type { CakeSize } from "../../forms/cakes/round-cake";
import { darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { topFill, wallFill } from "../../kit/paint";
import { line, xy } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";

/** Where a run leaves the edge, as in `onEllipse`, and the share of the wall that it covers. */
const RUNS = [
  { angle: 158, reach: 0.6 },
  { angle: 137, reach: 1 },
  { angle: 119, reach: 0.42 },
  { angle: 102, reach: 0.74 },
  { angle: 84, reach: 0.36 },
  { angle: 67, reach: 0.97 },
  { angle: 47, reach: 0.55 },
  { angle: 24, reach: 0.75 },
];

type Props = {
  size: CakeSize;
  colour: string;
  /** The share of the wall that is covered even between the runs. */
  skirt?: number;
  /** The share of the wall that the longest run covers. */
  fall?: number;
};

/** A wet glaze on a `RoundCake` of the same size, running down its side. */
export function PouredOver({ size, colour, skirt = 0.1, fall = 1 }: Props): VNode {
  const { radius, topRadius, height } = size;
  const top: Point = [0, -height];
  const onWall = (angle: number, down: number): Point =>
    onEllipse(lerp(topRadius, radius, down) + 2, angle, [0, height * (down - 1)]);
  const runs = RUNS.map(({ angle, reach }) => ({ angle, end: lerp(skirt, fall, reach) }));
  const hem = runs.map(({ angle, end }) => {
    const at = (aside: number, down: number): string => xy(onWall(angle + aside, down));
    const neck = end - (topRadius * 0.07) / height;
    const tip = lerp(neck, end, 1.35);
    return `L${at(8.5, skirt)}C${at(1, skirt)} ${at(3.8, lerp(skirt, neck, 0.7))} ${at(3.8, neck)}C${at(3.8, tip)} ${at(-3.8, tip)} ${at(-3.8, neck)}C${at(-3.8, lerp(skirt, neck, 0.7))} ${at(-1, skirt)} ${at(-8.5, skirt)}`;
  });
  const curtain = `${line([onWall(180, 0), onWall(180, skirt)])}${hem.join("")}L${xy(onWall(0, skirt))}L${xy(onWall(0, 0))}Z`;
  return (
    <g>
      <path d={curtain} transform="translate(2 4)" fill={darken(colour, 0.4)} fill-opacity={0.28} />
      <path d={curtain} fill={wallFill(darken(colour, 0.04))} />
      <Disc at={top} radius={topRadius + 2} fill={topFill(colour)} />
      <Gloss along={arc(topRadius - 2, 75, 170, top)} width={4.5} />
      <Gloss along={arc(topRadius * 0.84, 195, 255, top)} width={5} opacity={0.6} />
      {runs.map(({ angle, end }) => (
        <Gloss
          along={sample(4, (share) => onWall(angle + 1.6, lerp(skirt + 0.06, end - 0.05, share)))}
          width={3}
          opacity={angle > 90 ? 0.7 : 0.4}
        />
      ))}
    </g>
  );
}
