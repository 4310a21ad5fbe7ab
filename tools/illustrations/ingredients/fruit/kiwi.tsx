import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { plump, type Tones } from "../../kit/shading";
import { Texture } from "../../kit/texture";
import { KiwiSlice } from "../../toppings/fruit/tropical-fruit";
import { ingredient } from "../ingredient";

const SKIN: Tones = ["#c0a068", "#94703e", "#64461f", "#6c4e2a"];

export default ingredient({
  colour: "#93c042",
  stature: "low",
  falls: "pieces",
  Piece: () => <KiwiSlice scale={0.85} />,
  Portion: () => (
    <g>
      <Shadow at={[-30, -8]} rx={56} ry={21} />
      <Texture of="powder">
        <rect x={-98} y={-94} width={128} height={94} rx={54} ry={47} fill={plump(SKIN)} />
      </Texture>
      <Shadow at={[52, 30]} rx={44} ry={16} />
      <At at={[46, -14]} turn={-14}>
        <path d="M-51 0A51 39 0 0 1 51 0C52 66-52 66-51 0Z" fill={plump(SKIN)} />
        <g transform="scale(1 0.75)" clip-path={clip(dot(ORIGIN, 48))}>
          <KiwiSlice at={[0, 0.5]} />
          <KiwiSlice turn={180} />
        </g>
      </At>
    </g>
  ),
});
