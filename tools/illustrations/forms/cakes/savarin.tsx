import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { darken, dim } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { ORIGIN, type Point } from "../../kit/maths";
import { metalFill } from "../../kit/paint";
import { pointOn, round } from "../../kit/surface";
import { TIN_LIP, TINPLATE } from "../../kit/tin-colours";
import type { FormProps, SolidForm } from "../form";
import { doughTexture, splitBody, Toppings } from "../layers";
import { Spread } from "../spread";
import { isBatter } from "./baked";
import { RoundTin } from "./round-tin";
import { SAVARIN, SavarinRing } from "./savarin-ring";

const OUTER = SAVARIN.radius + SAVARIN.width / 2;
const INNER = SAVARIN.radius - SAVARIN.width / 2;
const TIN_HEIGHT = 100;

function RingTin({ children }: { children: ComponentChildren }): VNode {
  return (
    <RoundTin size={{ radius: OUTER - 30, topRadius: OUTER + 12, height: TIN_HEIGHT }}>
      {children}
      <At at={[0, -TIN_HEIGHT + 12]}>
        <path d={roundWall(INNER - 14, 26, INNER - 30)} fill={metalFill(TINPLATE)} />
        <Disc
          at={[0, -26]}
          radius={INNER - 30}
          fill={metalFill(dim(TINPLATE, 0.3), 180)}
          stroke={TIN_LIP}
          stroke-width={7}
        />
      </At>
    </RoundTin>
  );
}

function draw({ layers, place, room }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "brun doré");
  const syrup = above.find(({ name }) => name === "sirop d'imbibage");
  const glaze = syrup ?? above.find(({ name }) => name === "nappage");
  const cream = above.find(({ name }) => name === "rosaces blanches");
  const top = round(SAVARIN.radius + 40, { at: [0, -SAVARIN.height], hole: 0.65 });
  const ring = (
    <SavarinRing
      colour={body.colour}
      texture={doughTexture(body)}
      isGlazed={glaze !== undefined}
      cream={cream?.progress}
    />
  );
  const art = (
    <g>
      {syrup && <Spread colour={syrup.colour} surface={{ ...room, at: ORIGIN }} />}
      <Shadow rx={OUTER * 0.92} opacity={0.5} />
      {place === "moule" ? (
        <RingTin>
          <Disc at={[0, 30 - TIN_HEIGHT]} radius={OUTER} fill={darken(body.colour, 0.14)} />
          <At at={[0, isBatter(body) ? 12 : -26]}>{ring}</At>
        </RingTin>
      ) : (
        ring
      )}
      <Toppings
        layers={above.filter((layer) => layer !== glaze && layer !== cream)}
        surface={top}
      />
    </g>
  );
  const workPoint: Point = cream ? [0, -260] : pointOn(top, [0.8, 0.2]);
  return { art, footprint: round(OUTER + 12), height: SAVARIN.height, top, workPoint };
}

export default { kind: "solid", usualPlace: "assiette", tins: ["moule"], draw } satisfies SolidForm;
