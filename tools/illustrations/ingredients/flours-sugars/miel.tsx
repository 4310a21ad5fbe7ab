import type { VNode } from "preact";
import { At } from "../../kit/at";
import { WOOD } from "../../kit/boards";
import { darken, SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { ballFill, glazeFill, linear, lit } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { arc, projectAll } from "../../kit/projection";
import { evenly } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { ingredient } from "../ingredient";

const POT = profileOf({ 0: 44, 6: 58, 50: 76, 96: 62, 106: 50, 122: 55 });
const HONEY = "#e59c1c";
const DIPPER_RINGS = [13, 19, 22, 19, 13];

function Dipper(): VNode {
  return (
    <g>
      <rect x={0} y={-5} width={140} height={10} rx={5} fill={glazeFill(WOOD, 90)} />
      <ellipse rx={26} ry={16} fill={darken(HONEY, 0.3)} />
      {DIPPER_RINGS.map((radius, index) => (
        <ellipse
          cx={20 - index * 10}
          rx={4.4}
          ry={radius}
          fill={linear(evenly(lit(WOOD, 0.5), WOOD, HONEY), 90)}
        />
      ))}
    </g>
  );
}

export default ingredient({
  colour: COLOURS.miel,
  falls: "liquid",
  Portion: () => (
    <g>
      <At at={[6, -16]}>
        <Glassware profile={POT} contents={{ colour: HONEY, level: 88, clear: true }} />
      </At>
      <Glow at={[30, 42]} rx={90} ry={9} turn={-4} colour={SHADOW} opacity={0.35} />
      <At at={[-58, 42]}>
        <path d={blob(projectAll(wobble(circle(38, 8), 6)))} fill={ballFill(HONEY)} />
        <Gloss along={arc(30, 80, 170)} width={2.4} />
      </At>
      <At at={[-52, 26]} turn={2}>
        <Dipper />
      </At>
    </g>
  ),
});
