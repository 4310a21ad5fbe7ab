import { stamp } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { taper, wobble } from "../../kit/paths";
import { plump, Shine, specks, type Tones } from "../../kit/shading";
import { leanOf } from "../../kit/variants";
import { AppleQuarter } from "../../toppings/fruit/apple";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";
import { FruitLeaf } from "./leaf";
import { Stalk } from "./stalk";

const OUTLINE =
  "M0-106C22-122 62-112 63-66 64-28 40 4 16 3 6 2-6 2-16 3-40 4-64-28-63-66-62-112-22-122 0-106Z";
const SKIN: Tones = ["#f6c860", "#d9502f", "#a32424", "#962a24"];

const Apple = stamp(() => {
  const streaks = sample(13, (share) => {
    const across = lerp(-1, 1, share);
    return taper(
      wobble(
        [
          [across * 26, -94],
          [across * 54, -64],
          [across * 38, -16],
        ],
        5,
        share,
      ),
      3,
    );
  });
  return (
    <g>
      <Shadow at={[4, -4]} rx={52} ry={21} />
      <path d={OUTLINE} fill={plump(SKIN)} />
      <path d={streaks.join("")} fill={SKIN[2]} fill-opacity={0.24} />
      <path
        d={specks({ at: [0, -54], rx: 54, ry: 46 }, 50, 0.8)}
        fill={SKIN[0]}
        fill-opacity={0.7}
      />
      <Glow at={[0, -96]} rx={30} ry={14} colour="#b8a83c" opacity={0.9} />
      <Glow at={[0, -95]} rx={14} ry={7} colour={SHADOW} opacity={0.8} />
      <Stalk at={[0, -95]} />
      <Shine at={[0, -54]} rx={60} ry={54} bounce={SKIN[1]} />
    </g>
  );
});

export default ingredient({
  colour: COLOURS.pomme,
  falls: "pieces",
  Piece: ({ variant }) => <AppleQuarter facing={leanOf(variant)} state="raw" scale={0.75} />,
  Portion: () => (
    <g>
      <Apple at={[48, -20]} scale={0.96} />
      <FruitLeaf at={[54, -130]} turn={-16} scale={0.75} />
      <Apple at={[-46, 18]} />
      <Shadow at={[58, 36]} rx={46} ry={14} />
      <AppleQuarter at={[56, 36]} facing={-15} state="raw" scale={0.85} />
    </g>
  ),
});
