import { stamp } from "../../kit/at";
import { Gloss, Shadow } from "../../kit/light";
import { ballFill, lit, topFill } from "../../kit/paint";
import { Chunk } from "../../toppings/chunk";
import { Saucer } from "../containers/dishes";
import { ingredient } from "../ingredient";

const MELON = "#f0a030";

const Wedge = stamp(() => (
  <g>
    <Shadow at={[0, -2]} rx={56} ry={13} />
    <path d="M-76-44C-40-38 40-40 76-50 50-10-50-6-76-44Z" fill={topFill(lit(MELON, 0.3))} />
    <path d="M-76-44C-36-18 40-20 76-50 66 14-60 18-76-44Z" fill={ballFill(MELON)} />
    <path d="M-76-44C-60 18 66 14 76-50 60 4-54 8-76-44Z" fill="#a8842a" />
    <Gloss
      along={[
        [-56, -28],
        [-24, -19],
        [16, -20],
      ]}
      width={3}
    />
  </g>
));

export default ingredient({
  colour: MELON,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Chunk colour={MELON} shape={variant} wet />,
  Portion: ({ palette }) => (
    <Saucer palette={palette}>
      <Wedge at={[6, -4]} turn={6} />
      <Wedge at={[-4, 32]} turn={-4} />
    </Saucer>
  ),
});
