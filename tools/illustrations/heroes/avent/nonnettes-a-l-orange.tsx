import type { VNode } from "preact";
import { CrumbHoles } from "../../forms/cakes/baked";
import { type CakeSize, RoundCake } from "../../forms/cakes/round-cake";
import { At, stamp } from "../../kit/at";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { ballFill, clip, radial } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { arc, projectAll } from "../../kit/projection";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseCitrusSlice } from "../parts/loose-fruit";
import { PouredOver } from "../parts/poured-over";

const SIZE: CakeSize = { radius: 136, topRadius: 150, height: 118, dome: 14 };
const CRUST = "#a3561c";
const CRUMB = "#cc8c42";
const MARMALADE = "#ee8410";
const ICING = "#fffaf0";
const ICED = radial(
  [
    [0, "#ffffff"],
    [0.55, ICING],
    [1, "#ecd2a4"],
  ],
  [0.38, 0.3],
  0.7,
);
const DOME = "M-152-118C-150-236 150-236 152-118 140-20-140-20-152-118Z";
const CUT_FACE = "M-136 0-150-108C-146-132-70-140 0-140S146-132 150-108L136 0Z";

/** The crust, seen where the icing is thinnest. */
const ShowingThrough = stamp(() => (
  <g>
    {scatterOn(round(118, { at: [0, -122] }), 16).map(({ at }, index) => (
      <Glow at={at} rx={38 + (index % 4) * 7} colour={COLOURS.miel} opacity={0.16} />
    ))}
  </g>
));

const Nonnette = stamp(() => (
  <g>
    <Shadow rx={SIZE.radius} opacity={0.5} />
    <RoundCake size={SIZE} colour={CRUST} texture="crust" />
    <path d={DOME} fill={CRUMB} />
    <g opacity={0.84}>
      <PouredOver size={SIZE} colour={ICING} skirt={0.08} fall={0.42} />
      <path d={DOME} fill={ICED} />
    </g>
    <ShowingThrough />
    <Gloss along={arc(112, 175, 260, [0, -132])} />
  </g>
));

/** Cut down the middle, with its heart towards the viewer. */
const OpenNonnette = stamp(() => {
  const heart = blob(wobble(projectAll(circle(70, 10), 78), 5));
  return (
    <g>
      <Shadow at={[6, -12]} rx={140} ry={36} opacity={0.5} />
      <path d={DOME} fill={CRUMB} />
      <path d={DOME} fill={ICED} fill-opacity={0.84} />
      <ShowingThrough />
      <Gloss along={arc(118, 200, 262, [0, -122])} width={5} />
      <Texture of="crust">
        <g clip-path={clip(CUT_FACE)}>
          <path d={CUT_FACE} fill={CRUMB} />
          <CrumbHoles at={[-150, 0]} width={300} height={140} colour={CRUMB} />
          <path d={CUT_FACE} fill="none" stroke={CRUST} stroke-width={16} />
        </g>
      </Texture>
      <path
        d="M-150-100V-108C-146-132-70-140 0-140S146-132 150-108V-94"
        fill="none"
        stroke={ICING}
        stroke-width={6}
      />
      <Glow at={[0, -76]} rx={108} ry={60} colour={CRUST} opacity={0.9} />
      <path d={heart} fill={ballFill(MARMALADE)} />
      {scatterOn(round(46, { at: [0, -78] }), 6).map(({ at }, shape) => (
        <At at={at} turn={leanOf(shape) * 2}>
          <rect x={-14} width={28} height={6} rx={2} fill={shape % 2 ? "#c2500a" : "#ffc04a"} />
        </At>
      ))}
      <Gloss along={arc(54, 180, 265, [0, -78])} width={4} />
    </g>
  );
});

export default function Nonnettes({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 510]} radius={460} colour={palette.enamel} />
      <Nonnette at={[520, 375]} />
      <Nonnette at={[290, 505]} scale={1.05} />
      <Nonnette at={[770, 490]} scale={1.05} />
      <OpenNonnette at={[545, 672]} scale={1.18} />
      <LooseCitrusSlice at={[140, 690]} fruit="orange" scale={1.3} />
    </g>
  );
}
