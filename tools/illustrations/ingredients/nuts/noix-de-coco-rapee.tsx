import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { lerp, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, glazeFill, lit, topFill } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { StandingShadow } from "../containers/pot";
import { ingredient } from "../ingredient";
import { PowderCone, Spill } from "../powder-cone";

const HUSK = "#7c5030";
const FIBRES = sample(26, (share) => {
  const across = lerp(-1, 1, share);
  return taper(
    wobble(
      [
        [across * 80, 10],
        [across * 66, 48],
        [across * 30, 76],
      ],
      3,
      share,
    ),
    1.6,
  );
}).join("");

export default ingredient({
  colour: COLOURS.blanc,
  falls: "powder",
  Portion: () => (
    <g>
      <StandingShadow radius={60} height={70} />
      <At at={[-8, -58]} turn={-6}>
        <path d="M-86 0A86 46 0 0 1 86 0C86 112-86 112-86 0Z" fill={ballFill(HUSK)} />
        <path d={FIBRES} fill={lit(HUSK, 0.5)} fill-opacity={0.6} />
        <path
          d={blob(projectAll(wobble(circle(80, 20), 2)))}
          fill={topFill(COLOURS.blanc)}
          stroke={darken(HUSK, 0.4)}
          stroke-width={3}
        />
        <Disc radius={63} fill={glazeFill(darken(COLOURS.blanc, 0.16), 180)} />
        <PowderCone at={[0, 5]} colour={COLOURS.blanc} grain="coarse" radius={54} height={52} />
      </At>
      <Spill at={[70, 30]} colour={COLOURS.blanc} grain="coarse" radius={34} />
    </g>
  ),
});
