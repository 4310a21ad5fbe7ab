import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { plump, Shine } from "../../kit/shading";
import { Chunk } from "../../toppings/chunk";
import { MangoSlice } from "../../toppings/fruit/tropical-fruit";
import { ingredient } from "../ingredient";

const OUTLINE =
  "M-88-30C-92-76-44-112 12-110 60-108 86-80 82-48 78-12 36 4-8 2-40 0-56-10-72-10-82-10-87-18-88-30Z";

export default ingredient({
  colour: "#fbb82c",
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Chunk colour="#fbb82c" shape={variant} scale={1.2} wet />,
  Portion: () => (
    <g>
      <At at={[-18, 0]}>
        <Shadow at={[4, -6]} rx={74} ry={24} />
        <path d={OUTLINE} fill={plump(["#fbd460", "#e8842e", "#b4342c", "#a03430"])} />
        <path
          d={OUTLINE}
          fill={linear(
            [
              [0, "#6f9a38"],
              [0.5, "#b4b83c", 0],
            ],
            -20,
          )}
        />
        <Shine at={[0, -54]} rx={78} ry={52} bounce="#e8842e" />
      </At>
      <Shadow at={[56, 36]} rx={52} ry={14} />
      <MangoSlice at={[112, 4]} turn={-96} />
      <MangoSlice at={[92, 26]} turn={-100} />
    </g>
  ),
});
