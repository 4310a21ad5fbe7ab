import { At, Flat, stamp } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { sample } from "../../kit/maths";
import { linear, topFill, wallFill } from "../../kit/paint";
import { evenly, specks } from "../../kit/shading";
import { Texture } from "../../kit/texture";
import { leanOf } from "../../kit/variants";
import { ingredient } from "../ingredient";

const SLICE =
  "M-54 56-58-14C-80-30-68-72-32-70-18-80 18-80 32-70 68-72 80-30 58-14L54 56Q0 62-54 56Z";
const CRUMB = "#f7e0a0";
const THICKNESS = 22;

const Slice = stamp(({ facing }: { facing: number }) => (
  <g>
    {sample(9, (share) => (
      <Flat at={[0, -share * THICKNESS]} turn={facing}>
        <path d={SLICE} fill={wallFill(browning(0.58))} />
      </Flat>
    ))}
    <Texture of="crust">
      <Flat at={[0, -THICKNESS]} turn={facing}>
        <path
          d={SLICE}
          fill={topFill(CRUMB)}
          stroke={linear(evenly(browning(0.7), browning(0.36)), 90)}
          stroke-width={6}
        />
        <path d={specks({ at: [0, -8], rx: 48, ry: 56 }, 46, 2.2)} fill={darken(CRUMB, 0.13)} />
      </Flat>
    </Texture>
  </g>
));

export default ingredient({
  colour: CRUMB,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Slice facing={leanOf(variant)} scale={0.7} />,
  Portion: () => (
    <At at={[0, 6]} scale={1.25}>
      <Shadow at={[8, 0]} rx={70} />
      <Slice at={[12, 2]} facing={32} />
      <Shadow at={[-8, -24]} rx={58} opacity={0.3} />
      <Slice at={[-12, -24]} facing={-18} />
    </At>
  ),
});
