import type { VNode } from "preact";
import { Crock } from "../../forms/dishes/crock";
import { Pores } from "../../forms/dishes/pores";
import { Level } from "../../forms/mixtures/mixture";
import chocolatNoir from "../../ingredients/chocolate/chocolat-noir";
import { Stripe } from "../../ingredients/containers/pot";
import { At } from "../../kit/at";
import { add } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, lit, radial } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { arc, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { inset, pathOf, round, scatterOn } from "../../kit/surface";
import { Relief, Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";
import { LoadedSpoon } from "../parts/loaded-spoon";
import { Quenelle } from "./parts/spooned";

const MOUSSE = "#6d412a";
const INSIDE = "#7f4f33";
const JATTE = profileOf({ 0: 64, 8: 86, 46: 130, 92: 138 });
const LEVEL = round(334, { at: [0, 18], dome: 26 });
const HOLLOW = blob(wobble(projectAll(circle(150, 22)), 5, "hollow"));

/** The short, curved strokes of the spatula that spread it. */
function Swoops(): VNode {
  const random = seeded("swoops");
  return (
    <Relief colour={MOUSSE} softness={9} height={24} shine={0}>
      {scatterOn(inset(LEVEL, 70), 15, "swoops").map(({ at }) => {
        const start = random.between(120, 260);
        return (
          <path
            d={taper(arc(random.between(70, 110), start, start + 170, add(at, [0, 14])), 30)}
            fill-opacity={0.6}
          />
        );
      })}
    </Relief>
  );
}

/** Where a spoonful has gone, and the air shows. */
function Scooped(): VNode {
  return (
    <g>
      <path d={HOLLOW} fill={INSIDE} stroke={lit(INSIDE, 0.3)} stroke-width={5} />
      <g clip-path={clip(HOLLOW)}>
        <Pores colour={INSIDE} rx={155} ry={80} count={420} size={4.4} />
        <path
          d={HOLLOW}
          fill={radial(
            [
              [0.45, "#26120a", 0],
              [1, "#26120a", 0.8],
            ],
            [0.6, 0.85],
            0.8,
          )}
        />
      </g>
    </g>
  );
}

function ChocolateMousseBowl(): VNode {
  return (
    <g>
      <Crock
        profile={JATTE}
        zoom={2.5}
        colour={PORCELAIN}
        pattern={<Stripe profile={JATTE} from={70} to={78} colour="#56728f" />}
      >
        <Texture of="crust">
          <Level colour={MOUSSE} surface={{ ...LEVEL, dome: 0 }} />
        </Texture>
        <g clip-path={clip(pathOf(LEVEL))}>
          <Swoops />
          <Pores at={LEVEL.at} colour={MOUSSE} rx={325} ry={160} count={520} size={2.8} />
        </g>
        <At at={[70, 62]} turn={6}>
          <Scooped />
        </At>
      </Crock>
      <LoadedSpoon at={[-110, -250]} mirror turn={28} scale={1.25}>
        <Texture of="sponge">
          <Quenelle at={[4, 24]} colour={INSIDE} facing={44} shine={0} scale={0.56} />
        </Texture>
        <Pores at={[-4, -14]} turn={22} colour={INSIDE} rx={60} ry={36} count={120} size={2.8} />
      </LoadedSpoon>
    </g>
  );
}

export default function MousseAuChocolat({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[540, 590]}>
        <ChocolateMousseBowl />
      </At>
      <chocolatNoir.Portion at={[170, 670]} palette={palette} scale={1.1} />
    </g>
  );
}
