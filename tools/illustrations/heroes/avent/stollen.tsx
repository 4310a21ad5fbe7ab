import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { CrumbFace } from "../../forms/viennoiseries/crumb-face";
import { Crust } from "../../forms/viennoiseries/crust";
import { IcingSugar } from "../../forms/viennoiseries/icing-sugar";
import { CUT_ALMOND, CUT_PEEL, CUT_RAISIN, Mosaic } from "../../forms/viennoiseries/mosaic";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow, Soft } from "../../kit/light";
import { add, type Point, sample, scaled } from "../../kit/maths";
import { circle, resized, shifted } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { blob, curve, taper, wobble } from "../../kit/paths";
import { extruded, oval } from "../../kit/silhouettes";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { BreadSlice } from "../parts/bread-slice";
import { Platter, SLATE } from "../parts/platter";

const CRUMB = "#f6dfa6";
const MARZIPAN = "#f6d67c";
const LENGTH: Point = [390, -150];
/** The fold leaves a hump over the almond paste, and a lower lip beside it. */
const SECTION: Point[] = [
  [-180, 50],
  [-166, 0],
  [-134, -36],
  [-112, -82],
  [-66, -114],
  [-10, -118],
  [40, -94],
  [70, -50],
  [88, -30],
  [128, -20],
  [168, 14],
  [182, 66],
  [168, 108],
  [120, 116],
  [0, 106],
  [-120, 94],
  [-168, 84],
];

const SLICES: Point[] = [
  [745, 530],
  [400, 600],
];

function Filling(): VNode {
  return (
    <g>
      <Mosaic
        outline={SECTION}
        fruits={[CUT_RAISIN, CUT_RAISIN, CUT_RAISIN, CUT_PEEL, CUT_ALMOND]}
        size={14}
        spacing={35}
      />
      <path
        d={blob(wobble(shifted(circle(46, 9), [-26, 6]), 3))}
        fill={MARZIPAN}
        stroke={darken(MARZIPAN, 0.16)}
        stroke-width={3}
      />
    </g>
  );
}

function SugarRind(): VNode {
  return (
    <path
      d={curve(wobble(SECTION.slice(0, 12), 1.5))}
      fill="none"
      stroke={COLOURS.blanc}
      stroke-width={11}
    />
  );
}

function Loaf(): VNode {
  const body = sample(40, (share) =>
    blob(shifted(resized(SECTION, 1.02 - 0.3 * share ** 4), scaled(LENGTH, share))),
  ).join("");
  const groove = sample(6, (share) => add([82 - 24 * share ** 4, -34], scaled(LENGTH, share)));
  return (
    <g>
      <CastShadow
        d={extruded(
          oval({ at: [0, 86], rx: 180, ry: 26, turn: 5 }),
          LENGTH,
          (share) => 1 - 0.3 * share ** 4,
        )}
        height={16}
        opacity={0.55}
      />
      <Crust d={body} bake={{ ...GOLDEN, shine: 0 }} depth={16} paleFoot={0} />
      <g clip-path={clip(body)}>
        <Texture of="dough">
          <IcingSugar softness={11}>
            <path d={body} transform="translate(-8 -22)" />
          </IcingSugar>
        </Texture>
        <Soft blur={11}>
          <path
            d={taper(groove, 38, 24) + taper(shifted(groove, [100, 84]), 70, 50)}
            fill="#a08868"
            fill-opacity={0.36}
          />
        </Soft>
      </g>
      <CrumbFace outline={SECTION} bake={GOLDEN} colour={CRUMB}>
        <Filling />
      </CrumbFace>
      <SugarRind />
    </g>
  );
}

export default function Stollen(): VNode {
  return (
    <g>
      <Platter at={[535, 450]} halfWidth={440} halfDepth={430} facing={-14} colour={SLATE} />
      <At at={[370, 392]} scale={1.08}>
        <Loaf />
      </At>
      {SLICES.map((at) => (
        <At at={at}>
          <BreadSlice
            section={SECTION}
            thickness={20}
            bake={GOLDEN}
            colour={CRUMB}
            rind={<SugarRind />}
          >
            <Filling />
          </BreadSlice>
        </At>
      ))}
    </g>
  );
}
