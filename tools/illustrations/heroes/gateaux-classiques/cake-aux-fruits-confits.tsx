import type { VNode } from "preact";
import { alongCake, type CakeLie } from "../../forms/cakes/lengthwise";
import { loafSection } from "../../forms/cakes/loaf";
import { At, stamp } from "../../kit/at";
import { Board } from "../../kit/boards";
import { LIGHT } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { along, lerp, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { rectangular, scatterOn } from "../../kit/surface";
import { Cherry } from "../../toppings/fruit/cherry";
import { AlmondFlake } from "../../toppings/nuts/almond";
import { CutLoaf, LoafSlice } from "../parts/loaf-slices";
import { LooseCrumbs } from "../parts/loose-crumbs";

const LIE: CakeLie = { halfLength: 195, turn: -48 };
const CAKE = { colour: "#bd7230", crumb: "#f6d78c" };
const FRUIT = [
  { colour: "#c51f30", size: 17 },
  { colour: "#58281c", size: 10 },
  { colour: "#ec8a1e", size: 11 },
  { colour: "#7a3d1a", size: 9 },
  { colour: "#6f9c3e", size: 10 },
  { colour: "#58281c", size: 8 },
] as const;
const CUT = rectangular(104, 150, { at: [0, -96] });

const FruitInCrumb = stamp(({ slice }: { slice: number }) => {
  const random = seeded(slice);
  return (
    <g>
      {scatterOn(CUT, 24, slice).map(({ at }, index) => {
        const { colour, size } = random.pick<(typeof FRUIT)[number]>(FRUIT);
        return (
          <At at={at}>
            <Glow rx={size * 2} ry={size * 2} colour={CAKE.colour} opacity={0.4} />
            <path d={blob(wobble(circle(size, 6), size * 0.25, index))} fill={ballFill(colour)} />
            <path d={dot([-size / 3, -size / 3], 2.6, 1.6)} fill={LIGHT} fill-opacity={0.7} />
          </At>
        );
      })}
    </g>
  );
});

export default function CakeAuxFruitsConfits(): VNode {
  const random = seeded("flakes");
  const crust = loafSection(0.85);
  return (
    <g>
      <Board at={[540, 475]} halfWidth={480} halfDepth={430} />
      <At at={[680, 470]} scale={1.2}>
        <CutLoaf lie={LIE} {...CAKE}>
          <FruitInCrumb slice={0} />
        </CutLoaf>
        {times(30, (index) => (
          <AlmondFlake
            at={alongCake(
              LIE,
              lerp(0.68, -0.85, index / 30),
              along(crust, index % 3 ? random.between(0.57, 0.66) : random.between(0.44, 0.5)),
            )}
            shape={index % 8}
            scale={0.7}
            toasted
          />
        ))}
      </At>
      <At at={[290, 560]} scale={1.18}>
        <LoafSlice turn={-14} {...CAKE}>
          <FruitInCrumb slice={1} />
        </LoafSlice>
      </At>
      <At at={[400, 660]} scale={1.2}>
        <LoafSlice turn={12} {...CAKE}>
          <FruitInCrumb slice={2} />
        </LoafSlice>
      </At>
      <Shadow at={[800, 618]} rx={60} ry={18} />
      <Cherry at={[825, 612]} candied />
      <Cherry at={[772, 630]} candied />
      <LooseCrumbs at={[650, 645]} colour={CAKE.crumb} scale={0.8} />
    </g>
  );
}
