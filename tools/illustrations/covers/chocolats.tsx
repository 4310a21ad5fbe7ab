import type { VNode } from "preact";
import { Block } from "../forms/sweets/block";
import { Calisson } from "../forms/sweets/calisson";
import { NuttyRock } from "../forms/sweets/rocks";
import { Truffle } from "../forms/sweets/rolled-ball";
import { SunkHazelnut } from "../forms/sweets/set-nuts";
import { Mendiant } from "../heroes/chocolats/parts/mendiant";
import { MouldedDome } from "../heroes/chocolats/parts/moulded-dome";
import { GOLD_FOIL, PaperCase } from "../heroes/chocolats/parts/paper-case";
import type { HeroProps } from "../heroes/hero";
import { At } from "../kit/at";
import { wallFill, warmed } from "../kit/paint";
import { Filled } from "../places/filled";
import { troughOf } from "../places/trough";
import { COLOURS } from "../vocabulary/colours";

const DARK = COLOURS["chocolat noir"];
const CASE = "#5a3424";
const CARD = "#8c2f3a";

const BOX = troughOf({
  halfWidth: 430,
  halfDepth: 450,
  height: 64,
  lip: 10,
  inside: GOLD_FOIL,
  floor: GOLD_FOIL,
  wallFillOf: () => wallFill(CARD),
  hasEars: false,
});

const SQUARE = { at: [0, -8], height: 66, facing: 38, scale: 0.88 } as const;
const COLUMNS = 4;

const ASSORTMENT = [
  <NuttyRock colour={warmed(DARK, 0.06)} shape={0} scale={0.92} />,
  <MouldedDome at={[0, -26]} colour={COLOURS["chocolat blanc"]} scale={0.92} />,
  <Truffle colour={COLOURS.cacao} shape={1} scale={0.95} />,
  <Block {...SQUARE} colour={COLOURS.orange} finish="sugared" />,
  <Block {...SQUARE} colour={COLOURS.framboise} finish="sugared" />,
  <Mendiant at={[0, -38]} shape={0} scale={0.96} />,
  <Block {...SQUARE} colour={COLOURS.caramel} finish="glossy" />,
  <MouldedDome at={[0, -26]} colour={DARK} scale={0.92} />,
  <MouldedDome at={[0, -26]} colour={COLOURS["chocolat au lait"]} scale={0.92} />,
  <Block {...SQUARE} colour={DARK} finish="glossy" />,
  <Calisson at={[0, -22]} facing={-30} iced scale={0.95} />,
  <g>
    <Block {...SQUARE} colour={COLOURS["chocolat au lait"]} finish="cut" />
    <SunkHazelnut at={[0, -66]} shape={0} scale={1.25} />
  </g>,
];

export default function ChocolatsCover({ palette }: HeroProps): VNode {
  return (
    <At at={[540, 460]}>
      <Filled vessel={BOX} palette={palette}>
        {ASSORTMENT.map((sweet, index) => (
          <At
            at={[((index % COLUMNS) - 1.5) * 210, (Math.floor(index / COLUMNS) - 1) * 146 - 14]}
            scale={1.06}
          >
            <PaperCase colour={CASE}>{sweet}</PaperCase>
          </At>
        ))}
      </Filled>
    </At>
  );
}
