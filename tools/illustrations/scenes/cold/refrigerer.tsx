import type { VNode } from "preact";
import citron from "../../ingredients/fruit/citron";
import fraise from "../../ingredients/fruit/fraise";
import orange from "../../ingredients/fruit/orange";
import { At, stamp } from "../../kit/at";
import { Disc, roundWall } from "../../kit/cylinder";
import { Gloss, Shadow } from "../../kit/light";
import { metalFill, wallFill } from "../../kit/paint";
import { enamelFill } from "../../places/enamel";
import { GLASS_EDGE, GLASS_FILL } from "../../places/glassware";
import type { PlaceProps } from "../../places/place";
import { COLOURS } from "../../vocabulary/colours";
import type { Scene } from "../scene";
import { ColdShelf } from "./cold-shelf";

const BOTTLE = "M-48 0V-112C-48-146-24-156-24-196H24C24-156 48-146 48-112V0A48 24 0 0 1-48 0Z";

const MilkBottle = stamp(({ cap }: { cap: string }) => (
  <g>
    <Shadow rx={48} opacity={0.25} />
    <path d={BOTTLE} fill={COLOURS.blanc} />
    <path d={BOTTLE} fill={GLASS_FILL} stroke={GLASS_EDGE} stroke-opacity={0.5} stroke-width={2} />
    <path d={roundWall(48, 50)} transform="translate(0 -44)" fill={enamelFill(cap)} />
    <path d={roundWall(28, 14)} transform="translate(0 -192)" fill={enamelFill(cap)} />
    <Disc at={[0, -206]} radius={28} fill={enamelFill(cap, 90)} />
  </g>
));

const JamJar = stamp(({ jam }: { jam: string }) => (
  <g>
    <Shadow rx={48} opacity={0.25} />
    <path d={roundWall(48, 92)} fill={wallFill(jam)} />
    <path d={roundWall(48, 36)} transform="translate(0 -22)" fill={wallFill(COLOURS.lait)} />
    <Gloss
      along={[
        [-30, -66],
        [-31, -30],
        [-30, 10],
      ]}
      width={4}
      opacity={0.6}
    />
    <path d={roundWall(50, 16)} transform="translate(0 -90)" fill={metalFill()} />
    <Disc at={[0, -106]} radius={50} fill={metalFill(undefined, 40)} />
  </g>
));

function Crisper({ palette }: PlaceProps): VNode {
  return (
    <g>
      {[citron, orange, fraise, citron, orange].map(({ Portion }, index) => (
        <At at={[150 + index * 195, 845]}>
          <Portion palette={palette} />
        </At>
      ))}
    </g>
  );
}

export default {
  draw: (props) => (
    <ColdShelf {...props} wall="#e2ecef" flakes={1} drawer={<Crisper palette={props.palette} />}>
      <MilkBottle at={[170, 318]} cap={props.palette.enamel} />
      <JamJar at={[812, 306]} scale={0.9} jam={COLOURS.abricot} />
      <JamJar at={[916, 322]} jam={COLOURS.framboise} />
    </ColdShelf>
  ),
} satisfies Scene;
