import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { ballFill, clip } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { narrowerHalf } from "../../kit/surface";
import { Relief, Texture } from "../../kit/texture";
import { arcOn, type BodyProps, mixtureFormOf } from "./mixture";

const LUMP_RADIUS = 280;
const LUMP =
  "M-244 10C-252-34-216-66-176-80-158-118-104-138-56-132-20-160 52-158 90-128 144-130 190-100 200-64 240-46 254-4 238 30 222 86 120 124 0 124-124 124-232 80-244 10Z";
/** The slabs that a spatula leaves as it turns the paste over. */
const FOLDS = [
  "M-232 0C-200-70-120-70-60-40-120-44-170-20-190 40Z",
  "M-160-84C-110-140-30-120 30-76-30-92-100-96-160-84Z",
  "M-40-128C20-164 100-124 128-66 80-104 30-124-40-128Z",
  "M-140 30C-90-50 50-64 130-6 50-18-60-14-140 30Z",
  "M120-112C190-96 206-30 160 24 166-30 156-70 120-112Z",
  "M-110 76C-20 20 120 60 226-14 200 80 20 84-110 76Z",
];

const Lump = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow at={[0, 14]} rx={226} ry={108} />
    <Texture of="dough">
      <path d={LUMP} fill={ballFill(colour)} />
    </Texture>
    <g clip-path={clip(LUMP)}>
      <Relief colour={colour} softness={7} height={17} shine={0.15}>
        {FOLDS.map((d) => (
          <path d={d} />
        ))}
      </Relief>
    </g>
  </g>
));

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = narrowerHalf(surface);
  const smears = [
    arcOn(surface, 0.97, 160, 250),
    arcOn(surface, 0.88, 150, 230),
    arcOn(surface, 0.96, 285, 385),
    arcOn(surface, 0.88, 310, 400),
  ];
  return (
    <g>
      <path
        d={smears.map((smear) => taper(smear, reach * 0.045)).join("")}
        fill={darken(colour, 0.03)}
        fill-opacity={0.6}
      />
      <At at={surface.at} scale={reach / LUMP_RADIUS}>
        <Lump colour={colour} />
      </At>
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.72,
  usualColour: "pâte crue",
  rise: 0.2,
  Body,
});
