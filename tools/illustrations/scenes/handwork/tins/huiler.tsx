import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Glow, Shadow } from "../../../kit/light";
import { add, type Point } from "../../../kit/maths";
import { CHEF_KNIFE } from "../../../utensils/knives";
import { pastryBrush } from "../../../utensils/pastry-brush";
import { PIN_HALF_LENGTH, PIN_RADIUS, RollingPin } from "../../../utensils/rolling-pin";
import { UpturnedLadle } from "../../../utensils/upturned-ladle";
import { COLOURS } from "../../../vocabulary/colours";
import { byUtensil } from "../../step-facts";
import { atTheBench } from "../bench";
import { Motion, Working } from "../hands";

type Oiled = { art: VNode; workPoint: Point };

const PIN: Oiled = {
  art: (
    <At at={[470, 610]} turn={-5}>
      <Shadow at={[0, PIN_RADIUS]} rx={PIN_HALF_LENGTH} ry={PIN_RADIUS / 2} />
      <RollingPin />
    </At>
  ),
  workPoint: [500, 600],
};

const BESIDE_THE_PIN: Record<string, Oiled> = {
  louche: {
    art: (
      <At at={[480, 400]} scale={0.92}>
        <Shadow rx={240} />
        <UpturnedLadle />
      </At>
    ),
    workPoint: [520, 330],
  },
  "couteau-de-chef": {
    art: (
      <At at={[210, 370]} turn={-5} scale={1.2} mirror>
        <Shadow at={[-220, 44]} rx={290} ry={26} opacity={0.3} />
        {CHEF_KNIFE.art}
      </At>
    ),
    workPoint: [570, 372],
  },
};

export default atTheBench((props) => {
  const other = byUtensil(props, BESIDE_THE_PIN);
  const { workPoint } = other ?? PIN;
  return (
    <g>
      {other?.art}
      {PIN.art}
      <Glow at={add(workPoint, [-50, 0])} rx={150} ry={48} colour={COLOURS.huile} opacity={0.8} />
      <Working tool={pastryBrush(COLOURS.huile)} on={workPoint} slant={-26} />
      <Motion from={add(workPoint, [-190, -76])} by={[170, -20]} bow={16} bothWays />
    </g>
  );
});
