import { Flat } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { fluted } from "../../kit/outlines";
import { Prism } from "../../kit/prism";
import { specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { Wrapper } from "../containers/wrapper";
import { WheatEar } from "../flours-sugars/wheat-ear";
import { ingredient } from "../ingredient";
import { BUTTER, ButterCube } from "./butter";

const HEIGHT = 46;
const MOULDED = fluted(72, 16, 7);
const SALT = specks({ at: [0, -HEIGHT], rx: 52, ry: 24 }, 30, 2);

export default ingredient({
  colour: COLOURS.beurre,
  stature: "low",
  falls: "pieces",
  Piece: ButterCube,
  Portion: () => (
    <g>
      <Wrapper halfWidth={100} halfDepth={90} facing={-18} colour="#dbe5ee" border="#3f6796" />
      <Shadow rx={70} />
      <Prism outline={MOULDED} bands={[{ colour: BUTTER, height: HEIGHT }]} />
      <Disc at={[1, 2 - HEIGHT]} radius={52} stroke={LIGHT} stroke-width={2} />
      <Disc at={[0, -HEIGHT]} radius={52} stroke={darken(BUTTER, 0.16)} stroke-width={2.5} />
      <Flat at={[0, -HEIGHT]} turn={55}>
        <WheatEar colour={darken(BUTTER, 0.17)} />
      </Flat>
      <path d={SALT} transform="translate(1 1.4)" fill={darken(BUTTER, 0.25)} />
      <path d={SALT} fill="#ffffff" />
    </g>
  ),
});
