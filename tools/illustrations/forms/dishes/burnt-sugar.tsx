import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Mottle } from "../../kit/mottle";
import { radial } from "../../kit/paint";
import { specks } from "../../kit/shading";
import { pathOf, round } from "../../kit/surface";
import { Sheen } from "../mixtures/wet";

const AMBER = "#eeb24a";

function fadingOut(colour: string): string {
  return radial([
    [0.8, colour],
    [1, colour, 0.25],
  ]);
}

/** The pane of caramel on a crème brûlée, centred on the origin. */
export const BurntSugar = stamp(({ radius }: { radius: number }) => {
  const patches = { d: pathOf(round(radius)), size: radius * 0.27, sharpness: 4 };
  const blisters = specks(
    { rx: radius * 0.9, ry: radius * 0.44 },
    radius * 0.4,
    radius / 190,
    "blisters",
  );
  return (
    <g>
      <Disc
        radius={radius}
        fill={radial([
          [0.75, AMBER],
          [0.95, "#f6d27c"],
          [1, browning(0.55)],
        ])}
      />
      <Mottle {...patches} colour={fadingOut("#c56c1a")} cover={0.52} />
      <Mottle {...patches} colour={fadingOut("#64240a")} cover={0.2} />
      <path d={blisters} transform="translate(1 1.5)" fill={browning(0.9)} fill-opacity={0.4} />
      <path d={blisters} fill="#ffe9b0" fill-opacity={0.65} />
      <Sheen colour={AMBER} surface={round(radius)} />
    </g>
  );
});
