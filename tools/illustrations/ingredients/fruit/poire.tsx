import { stamp } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { plump, specks, type Tones } from "../../kit/shading";
import { leanOf } from "../../kit/variants";
import { PearHalf } from "../../toppings/fruit/pear";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";
import { FruitLeaf } from "./leaf";
import { Stalk } from "./stalk";

const OUTLINE =
  "M2-146C24-146 24-116 34-96 44-78 56-64 56-42 56-12 30 4 0 4S-56-12-56-42C-56-66-40-80-31-98-22-118-20-146 2-146Z";
const SKIN: Tones = ["#f3eb9a", "#cfc656", "#94922e", "#94883a"];
const RUSSET = "#9a6a2c";

const Pear = stamp(() => (
  <g>
    <path d={OUTLINE} fill={plump(SKIN)} />
    <Glow at={[20, -44]} rx={34} ry={40} colour="#dc7238" opacity={0.55} />
    <Glow at={[2, -136]} rx={16} ry={11} colour={RUSSET} opacity={0.7} />
    <path
      d={
        specks({ at: [0, -44], rx: 50, ry: 42 }, 90, 0.8) +
        specks({ at: [1, -104], rx: 22, ry: 34 }, 26, 0.8)
      }
      fill={RUSSET}
      fill-opacity={0.5}
    />
    <Glow at={[-25, -58]} rx={22} ry={12} turn={-56} opacity={0.6} />
    <Stalk at={[1, -142]} />
  </g>
));

export default ingredient({
  colour: COLOURS.poire,
  stature: "tall",
  falls: "pieces",
  Piece: ({ variant }) => <PearHalf facing={leanOf(variant)} scale={0.56} />,
  Portion: () => (
    <g>
      <Shadow at={[48, -20]} rx={48} ry={20} />
      <Pear at={[40, -14]} turn={10} scale={0.96} />
      <Shadow at={[-36, 18]} rx={50} ry={20} />
      <FruitLeaf at={[-44, -138]} turn={-165} scale={0.75} />
      <Pear at={[-38, 22]} turn={-4} />
    </g>
  ),
});
