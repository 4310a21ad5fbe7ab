import type { VNode } from "preact";
import { alongCake, type CakeLie, Flank } from "../../forms/cakes/lengthwise";
import miel from "../../ingredients/flours-sugars/miel";
import { CinnamonStick } from "../../ingredients/spices/cinnamon";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { darken, mix } from "../../kit/colour";
import { Gloss, Glow, Volume } from "../../kit/light";
import { along, clamp, lerp, ORIGIN, type Point, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { arc, projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { CutLoaf, LoafSlice, onCrust, sectionAt } from "../parts/loaf-slices";

const LIE: CakeLie = { halfLength: 205, turn: -44 };
const BREAD = { colour: "#7a3a14", crumb: "#b9752f" };
/** The first point of the section that the hump does not hide. */
const SEEN_FROM = 12;
const BUTTER = blob(
  wobble(
    projectAll(rectangle(78, 56, 40)).filter((_, index) => index % 2 === 0),
    4,
  ),
);

function Bread({ lie, isSlice = false }: { lie: CakeLie; isSlice?: boolean }): VNode {
  return (
    <g>
      <CutLoaf lie={lie} {...BREAD} />
      <Texture of="crust">
        <Flank
          lie={lie}
          sectionAt={(station) => sectionAt(isSlice ? 0 : station).slice(SEEN_FROM)}
          colourAt={(share) => mix("#74340f", "#a8642a", clamp((share - 0.5) * 5, 0, 1))}
        />
      </Texture>
    </g>
  );
}

/** After two days in its film, the top has turned dark and sticky. */
function StickyShine(): VNode {
  const streak = (share: number, from: number, to: number): Point[] =>
    wobble(
      sample(7, (step) => onCrust(LIE, lerp(from, to, step), share)),
      1.5,
    );
  return (
    <g>
      <Glow
        at={along(streak(0.6, -1, 1), 0.42)}
        rx={150}
        ry={34}
        turn={-26}
        colour={COLOURS.miel}
        opacity={0.55}
      />
      <path d={taper(wobble(streak(0.52, -1, 0.8), 3), 15)} fill={BREAD.crumb} fill-opacity={0.7} />
      <Gloss along={streak(0.6, -0.9, 0.3)} width={4} opacity={0.8} />
      <Gloss along={streak(0.64, 0, 0.85)} width={3.5} opacity={0.45} />
      <Gloss along={streak(0.46, -0.85, 0.4)} width={3} opacity={0.45} />
    </g>
  );
}

export default function PainDEpices({ palette }: HeroProps): VNode {
  return (
    <g>
      <Paper at={[550, 510]} halfWidth={470} halfDepth={390} />
      <miel.Portion at={[235, 340]} scale={1.45} palette={palette} />
      <At at={[680, 470]} scale={1.15}>
        <Bread lie={LIE} />
        <StickyShine />
        <At at={alongCake(LIE, -1.26, ORIGIN)}>
          <Bread lie={{ ...LIE, halfLength: 18 }} isSlice />
        </At>
      </At>
      <At at={[290, 680]} scale={1.15}>
        <LoafSlice turn={-10} {...BREAD} />
        <At at={[-16, -82]} turn={-5}>
          <Volume depth={4} shadeOpacity={0.3}>
            <path d={BUTTER} fill={topFill(COLOURS.beurre)} />
          </Volume>
          <path
            d={taper(arc(60, 30, 150, [0, -34]), 4) + taper(arc(66, 40, 130, [6, -20]), 4)}
            fill={darken(COLOURS.beurre, 0.12)}
          />
        </At>
      </At>
      <CinnamonStick at={[730, 625]} turn={-20} />
      <CinnamonStick at={[745, 655]} turn={-8} />
    </g>
  );
}
