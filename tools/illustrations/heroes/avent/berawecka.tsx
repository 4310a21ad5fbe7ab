import type { VNode } from "preact";
import { AlmondEar } from "../../forms/viennoiseries/almond-ear";
import { glazed, MAHOGANY } from "../../forms/viennoiseries/bake";
import { CrumbFace } from "../../forms/viennoiseries/crumb-face";
import { Crust } from "../../forms/viennoiseries/crust";
import {
  CUT_ALMOND,
  CUT_FIG,
  CUT_PEEL,
  CUT_RAISIN,
  type CutFruit,
  Mosaic,
} from "../../forms/viennoiseries/mosaic";
import { At } from "../../kit/at";
import { CastShadow, Shadow } from "../../kit/light";
import { type Point, scaled, sin } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { extruded, oval } from "../../kit/silhouettes";
import { Texture } from "../../kit/texture";
import { Walnut } from "../../toppings/nuts/walnut";
import { BreadSlice } from "../parts/bread-slice";

const CRUMB = "#7c4522";
const LENGTH: Point = [440, -190];
const SECTION = wobble(oval({ rx: 140, ry: 92, roundness: 0.8, pinch: -0.12, turn: 6 }), 1.5);
const PEAR: CutFruit = { flesh: "#cf9a52", skin: "#7a4420" };
const FRUITS = [CUT_FIG, CUT_RAISIN, CUT_RAISIN, PEAR, PEAR, CUT_ALMOND, CUT_PEEL] as const;
const SLICES: Point[] = [
  [770, 540],
  [610, 590],
  [420, 618],
];

function Loaf(): VNode {
  const body = extruded(
    SECTION,
    LENGTH,
    (share) => 1.03 + 0.02 * sin(share * 900) - 0.25 * share ** 8,
  );
  return (
    <g>
      <CastShadow
        d={extruded(oval({ at: [0, 70], rx: 135, ry: 24, turn: 6 }), scaled(LENGTH, 0.9))}
        height={15}
        opacity={0.55}
      />
      <Texture of="craggy">
        <Crust d={body} bake={glazed(MAHOGANY)} depth={30} />
        <g clip-path={clip(body)} opacity={0.42}>
          <Mosaic
            outline={[...SECTION, ...shifted(SECTION, LENGTH)]}
            fruits={[CUT_RAISIN, CUT_RAISIN, CUT_FIG]}
            size={26}
            spacing={46}
          />
        </g>
      </Texture>
      <AlmondEar from={[100, -98]} to={[440, -226]} />
      <CrumbFace outline={SECTION} bake={MAHOGANY} colour={CRUMB}>
        <Mosaic outline={SECTION} fruits={FRUITS} size={25} spacing={29} />
      </CrumbFace>
    </g>
  );
}

export default function Berawecka(): VNode {
  return (
    <g>
      <Plate at={[535, 470]} radius={485} />
      <At at={[310, 435]} scale={1.05}>
        <Loaf />
      </At>
      {SLICES.map((at, index) => (
        <At at={at} scale={1.05}>
          <BreadSlice section={SECTION} thickness={12} bake={MAHOGANY} colour={CRUMB}>
            <Mosaic outline={SECTION} fruits={FRUITS} size={24 + index} spacing={29} />
          </BreadSlice>
        </At>
      ))}
      <Shadow at={[130, 692]} rx={44} />
      <Walnut at={[130, 676]} turn={-14} />
    </g>
  );
}
