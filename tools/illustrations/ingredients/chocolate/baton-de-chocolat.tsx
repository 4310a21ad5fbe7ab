import { At } from "../../kit/at";
import { sample, towards } from "../../kit/maths";
import { leanOf } from "../../kit/variants";
import batonsDeChocolat from "../../toppings/sweets/batons-de-chocolat";
import { Wrapper } from "../containers/wrapper";
import { ingredient } from "../ingredient";

const ROW = sample(5, (share) => towards([22, -32], [-22, 34], share));

export default ingredient({
  colour: batonsDeChocolat.colour,
  stature: "low",
  falls: "pieces",
  Piece: () => (
    <At scale={0.55}>
      <batonsDeChocolat.Piece />
    </At>
  ),
  Portion: () => (
    <g>
      <Wrapper halfWidth={102} halfDepth={92} facing={20} />
      {ROW.map((at, index) => (
        <At at={at} scale={0.76} turn={leanOf(index) / 12}>
          <batonsDeChocolat.Piece />
        </At>
      ))}
    </g>
  ),
});
