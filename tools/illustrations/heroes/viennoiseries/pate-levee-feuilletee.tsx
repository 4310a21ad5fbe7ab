import type { VNode } from "preact";
import { FlourDust } from "../../forms/doughs/flour-dust";
import type { Bake } from "../../forms/viennoiseries/bake";
import { Crust } from "../../forms/viennoiseries/crust";
import { stamp } from "../../kit/at";
import { CastShadow, Volume } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { blob, wobble } from "../../kit/paths";
import { extruded, oval, slanted } from "../../kit/silhouettes";
import { Texture } from "../../kit/texture";
import { RollingPin } from "../../utensils/rolling-pin";
import { Platter, SLATE } from "../parts/platter";

const DOUGH: Bake = { dough: "#f6e6c2", heat: 0, shine: 0 };
const BUTTER = "#efcb62";
const SLOPE = 0.16;
/** Each loop of butter is cut twice, which shows its twelve layers. */
const LOOPS = 6;

function loop(margin: number): Point[] {
  return slanted(oval({ at: [0, -66], rx: 250 - margin, ry: 68 - margin, roundness: 0.42 }), SLOPE);
}

/** Half of the folded block, with its cut side to the viewer. */
const HalfBlock = stamp(() => (
  <g>
    <CastShadow
      d={extruded(
        slanted(oval({ at: [0, -14], rx: 245, ry: 18, roundness: 0.5 }), SLOPE),
        [130, -125],
      )}
      height={14}
      opacity={0.5}
    />
    <Texture of="dough">
      <Crust d={extruded(loop(0), [130, -125])} bake={DOUGH} depth={30} />
    </Texture>
    <FlourDust at={[70, -196]} turn={6} radius={130} opacity={0.55} />
    <Volume depth={9} shadeOpacity={0.3} lightOpacity={0.3}>
      <path d={blob(loop(0))} fill="#fcf3dc" />
      {times(LOOPS, (index) => (
        <path
          d={blob(wobble(loop(9 + index * 10.6), 0.8, index))}
          fill="none"
          stroke={BUTTER}
          stroke-width={4.6}
        />
      ))}
    </Volume>
  </g>
));

export default function PateLeveeFeuilletee(): VNode {
  return (
    <g>
      <Platter at={[535, 450]} halfWidth={430} halfDepth={400} facing={18} colour={SLATE} />
      <FlourDust at={[520, 480]} radius={350} opacity={0.45} />
      <RollingPin at={[222, 385]} turn={-54} scale={0.56} />
      <HalfBlock at={[530, 575]} scale={1.1} />
      <HalfBlock at={[534, 430]} scale={1.04} />
    </g>
  );
}
