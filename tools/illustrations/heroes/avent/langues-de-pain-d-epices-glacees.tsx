import type { VNode } from "preact";
import { SNOW } from "../../forms/biscuits/cut/coatings";
import { faceOf, type Lie, OnFace } from "../../forms/biscuits/cut/cutout";
import { WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow, Gloss, Glow, Soft, Volume } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { line, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import { specks } from "../../toppings/shading";
import { COLOURS } from "../../vocabulary/colours";
import { FirSprig } from "./biscuit-props/fir-sprig";

const EDGE = rectangle(150, 54, 53);
const GLAZED = rectangle(142, 45, 44);
const THICKNESS = 17;
const CRUST = browning(0.68);

/** One stroke of thin icing: clear on the crown, white where it gathers at the edge and where it crazes. */
function Varnish({ lie }: { lie: Lie }): VNode {
  const random = seeded(lie.facing);
  const crazing = sample(8, (share) => {
    const [x, y] = [lerp(-105, 105, share) + random.around(10), random.around(16)];
    return line(
      wobble(
        sample(6, (across): Point => [x, y + lerp(-24, 24, across)]),
        4,
        x,
      ),
    );
  });
  return (
    <g>
      <Soft blur={2.5}>
        <path
          d={faceOf(lie, [wobble(GLAZED, 2.5, lie.facing)])}
          fill={COLOURS.ivoire}
          fill-opacity={0.17}
          stroke={SNOW}
          stroke-opacity={0.42}
          stroke-width={7}
        />
      </Soft>
      <OnFace lie={lie}>
        <Glow at={[-10, -14]} rx={140} ry={28} opacity={0.45} />
        <path
          d={crazing.join("")}
          fill="none"
          stroke={SNOW}
          stroke-opacity={0.4}
          stroke-width={0.9}
        />
        <path
          d={specks({ rx: 140, ry: 46 }, 160, 0.7, lie.facing)}
          fill={SNOW}
          fill-opacity={0.5}
        />
        <Gloss along={sample(5, (share) => [lerp(-105, 70, share), -24])} width={3} opacity={0.7} />
      </OnFace>
    </g>
  );
}

const Tongue = stamp(({ facing }: { facing: number }) => {
  const lie = { facing, tilt: 0.62, thickness: THICKNESS };
  const body = sample(6, (share) => faceOf({ ...lie, thickness: share * THICKNESS }, [EDGE])).join(
    "",
  );
  return (
    <g>
      <CastShadow d={body} height={5} opacity={0.5} />
      <Texture of="crust">
        <Volume depth={9} shade={browning(1)} shadeOpacity={0.7} lightOpacity={0.2}>
          <path d={body} fill={CRUST} />
        </Volume>
      </Texture>
      <Varnish lie={lie} />
    </g>
  );
});

export default function LanguesDePainDEpicesGlacees(): VNode {
  return (
    <g>
      <Plate at={[545, 450]} radius={475} />
      <Tongue at={[330, 410]} facing={-68} scale={1.65} />
      <Tongue at={[555, 390]} facing={-58} scale={1.65} />
      <Tongue at={[745, 445]} facing={-44} scale={1.65} />
      <Tongue at={[535, 535]} facing={10} scale={1.75} />
      <FirSprig at={[210, 690]} turn={8} scale={0.85} />
      <WholeCitrus at={[110, 690]} fruit="orange" />
    </g>
  );
}
