import { stamp } from "../../kit/at";
import { lighten } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { ballFill } from "../../kit/paint";
import { ovalArc, plump, specks, type Tones } from "../../kit/shading";
import { Texture } from "../../kit/texture";
import { ingredient } from "../ingredient";

const RIND: Tones = ["#a8687a", "#70344a", "#421a2c", "#4c2232"];
const PULP = "#f2b42a";
const SEEDS = specks({ rx: 31, ry: 20 }, 30, 2.3);

const Half = stamp(() => (
  <g>
    <Shadow at={[4, 40]} rx={40} ry={15} />
    <path d="M-47 0A47 34 0 0 1 47 0C48 60-48 60-47 0Z" fill={plump(RIND)} />
    <ellipse rx={42} ry={30} fill="#f8e8d8" stroke="#c4687a" stroke-width={3} />
    <ellipse rx={36} ry={25} fill={ballFill(PULP)} />
    <path d={SEEDS} fill="none" stroke={lighten(PULP, 0.3)} stroke-width={4} />
    <path d={SEEDS} fill="#32240f" />
    <Gloss along={ovalArc({ rx: 27, ry: 17 }, 190, 260)} width={2} />
  </g>
));

export default ingredient({
  colour: PULP,
  stature: "low",
  falls: "liquid",
  Portion: () => (
    <g>
      <Shadow at={[4, -26]} rx={46} ry={18} />
      <Texture of="dough">
        <ellipse cy={-68} rx={52} ry={48} fill={plump(RIND)} />
      </Texture>
      <Half at={[-54, -20]} turn={-12} />
      <Half at={[50, -8]} turn={10} />
    </g>
  ),
});
