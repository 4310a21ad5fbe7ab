import { At, stamp } from "../../kit/at";
import { LIGHT, SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { linear, topFill } from "../../kit/paint";
import { evenly } from "../../kit/shading";
import tronconsDeRhubarbe from "../../toppings/fruit/troncons-de-rhubarbe";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";
import { FruitLeaf } from "./leaf";

const STALK = "M-104-28C-40-34 30-26 84-25L86-7C30-4-40-6-104 0-112-6-112-22-104-28Z";
const RIPENING = linear(evenly("#b82240", "#d23c52", "#dd6c70", "#a8b860"));

const RhubarbStalk = stamp(() => (
  <g>
    <Glow at={[0, 0]} rx={120} ry={13} colour={SHADOW} opacity={0.55} />
    {[-46, 24, -10].map((turn) => (
      <FruitLeaf at={[74, -16]} turn={turn} scale={0.62} />
    ))}
    <path d={STALK} fill={RIPENING} />
    <path
      d={STALK}
      fill={linear(
        [
          [0, LIGHT, 0.35],
          [0.45, LIGHT, 0],
          [0.55, SHADOW, 0],
          [1, SHADOW, 0.45],
        ],
        90,
      )}
    />
    <path
      d="M-98-21Q-20-25 80-20M-98-14Q-20-18 80-16M-98-7Q-20-12 80-11"
      fill="none"
      stroke="#8e2238"
      stroke-opacity={0.35}
    />
    <ellipse cx={-104} cy={-14} rx={7} ry={13} fill={topFill("#efdcbc")} />
    <Gloss
      along={[
        [-84, -24],
        [-36, -26],
        [20, -23],
      ]}
      width={2}
      opacity={0.6}
    />
  </g>
));

export default ingredient({
  colour: tronconsDeRhubarbe.colour,
  stature: "low",
  falls: "pieces",
  Piece: tronconsDeRhubarbe.Piece,
  Portion: () => (
    <g>
      <RhubarbStalk at={[-14, -24]} turn={-24} />
      <RhubarbStalk at={[-8, -2]} turn={-17} />
      <RhubarbStalk at={[-2, 22]} turn={-10} />
      <At at={[66, 44]}>
        <Pile Piece={tronconsDeRhubarbe.Piece} count={2} radius={32} size={0.7} lean={0} />
      </At>
    </g>
  ),
});
