import { stamp } from "../../kit/at";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { coatFill } from "../../kit/paint";

export const SHELL_HALF_LENGTH = 150;

const DOME =
  "M-150 0C-150-76-90-118-26-118 60-118 150-62 150 0 150 36 60 70-26 70-96 70-150 42-150 0Z";

/** A shell of chocolate resting on its rim. While `moulded`, it is seen through the plastic. */
export const ChocolateDome = stamp(({ colour, moulded }: { colour: string; moulded?: boolean }) => (
  <g>
    <Shadow rx={140} ry={62} />
    <path d={DOME} fill={coatFill(colour)} />
    {moulded && (
      <path
        d={DOME}
        fill="#ffffff"
        fill-opacity={0.1}
        stroke="#ffffff"
        stroke-opacity={0.55}
        stroke-width={12}
      />
    )}
    <Glow at={[-62, -56]} rx={70} ry={36} turn={-24} opacity={0.22} />
    <Gloss
      along={[
        [-118, -22],
        [-92, -68],
        [-36, -90],
      ]}
      width={7}
      opacity={0.65}
    />
  </g>
));
