import type { VNode } from "preact";
import { DoughSlab } from "../../../forms/doughs/dough-slab";
import { rolledOutline } from "../../../forms/doughs/rolled-out";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import { add, type Point } from "../../../kit/maths";
import { TILT } from "../../../kit/projection";
import { pointOn, raised } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import type { PieceProps } from "../../../toppings/topping";
import { offsetSpatula, paletteKnife } from "../../../utensils/palette-knife";
import { SKIMMER } from "../../../utensils/stirrers";
import type { FormName } from "../../../vocabulary/forms";
import type { SceneProps } from "../../scene";
import { applying, stage } from "../../stage";
import { byUtensil, isForm, lastLayer, pieceOf, uses, wearsGloves } from "../../step-facts";
import { atTheBench, onBench, partlyLaid, partWay } from "../bench";
import { BothHands, Motion, Touching, Working } from "../hands";

const NEARLY_FULL = 0.82;
const HOVER = 96;
/** Forms whose upper layers may be a sheet of sponge, meringue or pastry. */
const STACKS: FormName[] = [
  "entremets",
  "entremets carré",
  "millefeuille",
  "charlotte",
  "gratin",
  "dalle",
  "rectangle",
  "grand macaron",
];
/** Forms built up from many parts, each placed with one hand. */
const ASSEMBLED: FormName[] = [
  "premier macaron",
  "premier rang de macarons",
  "deuxième rang de macarons",
  "pyramide",
  "couronne de choux",
  "premier rang de choux",
  "deuxième rang de choux",
  "cône de choux",
  "pièce montée",
  "saint-honoré",
  "maison",
  "pignon",
  "trois murs",
  "maison à glaçons",
  "pain en damier",
  "bûche",
  "charlotte",
  "nanterre",
  "brioche feuilletée",
  "bandelettes",
  "tarte fine",
  "roulé",
];

function LayingPieces(props: SceneProps): VNode {
  const { art, top, workPoint } = onBench(partlyLaid(props, NEARLY_FULL), NEARLY_FULL);
  const lifter = byUtensil(props, {
    palette: paletteKnife(),
    "spatule-coudee": offsetSpatula(),
    ecumoire: SKIMMER,
  });
  return (
    <g>
      {art}
      {lifter ? (
        <Working tool={lifter} on={add(pointOn(top, [1, 0]), [44, 6])} slant={-16} />
      ) : (
        <Touching pose="hold" at={add(workPoint, [30, 0])} turn={10} scale={0.84} />
      )}
      <Motion from={add(workPoint, [-120, -190])} by={[14, 100]} />
    </g>
  );
}

function Garnishing({
  Garnish,
  ...props
}: SceneProps & { Garnish(props: PieceProps): VNode }): VNode {
  const { art, top, workPoint } = onBench(props, partWay(props, 0.7));
  const held = add(workPoint, [10, -44]);
  return (
    <g>
      {art}
      <Glow at={add(workPoint, [18, 4])} rx={50} colour={SHADOW} opacity={0.28} />
      <Hand pose="pinch" at={add(held, [0, -26 * top.scale])} turn={4} scale={0.9}>
        <At at={[0, 34 * top.scale]} scale={top.scale / 0.9}>
          <Garnish variant={1} />
        </At>
      </Hand>
    </g>
  );
}

function Stacking(props: SceneProps): VNode {
  const { art, top } = stage(applying(props, 0), { centre: [540, 520], width: 840, height: 450 });
  const sheet = raised(top, HOVER);
  return (
    <g>
      {art}
      <Glow
        at={top.at}
        rx={top.halfWidth}
        ry={top.halfDepth * TILT}
        colour={SHADOW}
        opacity={0.35}
      />
      <At at={sheet.at}>
        <Texture of="crust">
          <DoughSlab
            outline={rolledOutline(sheet)}
            thickness={isForm(props, "dalle", "rectangle", "gratin") ? 6 : 24}
            bulge={3}
            colour={lastLayer(props).colour}
          />
        </Texture>
      </At>
      <BothHands
        pose="hold"
        left={add(pointOn(sheet, [-0.92, 0]), [0, -14])}
        right={add(pointOn(sheet, [0.92, 0]), [0, -14])}
        turn={14}
      />
      <Motion from={add(sheet.at, [0, -130])} by={[0, 100]} />
    </g>
  );
}

function SettingDown(props: SceneProps): VNode {
  const { art, top, workPoint } = onBench(props);
  if (
    isForm(props, "entremets", "entremets carré", "rectangle", "tarte") &&
    lastLayer(props).kind === "colour" &&
    props.place.kind === "vessel"
  ) {
    return (
      <g>
        {art}
        <Touching pose="flat" at={add(workPoint, [50, -60])} turn={-28} />
      </g>
    );
  }
  const side = (u: number): Point => add(pointOn(top, [u, 0]), [u * 16, 24]);
  return (
    <g>
      {art}
      {isForm(props, ...ASSEMBLED) ? (
        <Touching
          pose="hold"
          at={[workPoint[0] + 50, Math.max(workPoint[1], 300)]}
          turn={12}
          isGloved={wearsGloves(props)}
        />
      ) : (
        <BothHands pose="hold" left={side(-1)} right={side(1)} turn={10} />
      )}
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  const layer = lastLayer(props);
  const isMoved =
    uses(
      props,
      "plaque-de-cuisson",
      "papier-cuisson",
      "plat-de-service",
      "grille",
      "spatule-coudee",
    ) || isForm(props, "fruits", "macarons");
  if (layer.kind === "topping" && layer.Piece && (!isMoved || isForm(props, "vrac")))
    return <Garnishing {...props} Garnish={layer.Piece} />;
  if (pieceOf(props)) return <LayingPieces {...props} />;
  const isSheet =
    layer.kind === "colour" && props.subject?.layers.length !== 1 && layer.name !== "lait";
  return isSheet && isForm(props, ...STACKS) ? <Stacking {...props} /> : <SettingDown {...props} />;
}

export default atTheBench(Handwork);
