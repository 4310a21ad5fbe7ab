import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { Ramekin } from "../containers/dishes";
import { LiquidLevel } from "../containers/pot";
import { ingredient } from "../ingredient";
import { CrackedShell, Yolk } from "./egg";

export default ingredient({
  colour: COLOURS["jaune d'œuf"],
  falls: "pieces",
  Piece: () => <Yolk />,
  Portion: () => (
    <g>
      <At at={[-22, -8]} scale={1.1}>
        <Ramekin>
          <LiquidLevel radius={75} colour={COLOURS["œuf battu"]} />
          <Yolk at={[2, 2]} scale={0.88} />
          <Yolk at={[-31, 24]} scale={0.88} />
          <Yolk at={[29, 28]} scale={0.88} />
        </Ramekin>
      </At>
      <CrackedShell at={[76, 40]} yolk />
    </g>
  ),
});
