import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { Gloss, Shadow } from "../../kit/light";
import { backToFront } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { inset, pointOn, raised, round } from "../../kit/surface";
import { STRAWBERRY_SHAPES, Strawberry } from "../../toppings/fruit/strawberry";
import { spotsAround } from "../../toppings/laying";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, type DrawnLayer, hasLayer, splitBody, Toppings, toppingsOf } from "../layers";
import { LEVEL } from "../posed";
import { Spread } from "../spread";
import { MacaronShell } from "./shell";

const RADIUS = 320;
/** Its shells are this much thicker than a small macaron's. */
const SHELL_SCALE = 1.4;
const FLOOR = round(RADIUS, { at: [0, -44] });
const CROWN_HEIGHT = 94;
const CROWN_PLACES = 24;
export const LID_TOP = raised(inset(FLOOR, 60), CROWN_HEIGHT + 48);

/** A tall ball of cream from a plain nozzle, standing on the origin. */
const Pearl = stamp(({ colour }: { colour: string }) => (
  <g>
    <path
      d="M0 8C-26 8-37-8-37-30-37-56-16-70-4-78 0-81 2-86 2-90 14-78 37-60 37-30 37-8 26 8 0 8Z"
      fill={ballFill(colour)}
    />
    <Gloss
      along={[
        [-26, -18],
        [-26, -38],
        [-15, -56],
      ]}
      width={3.5}
      opacity={0.7}
    />
  </g>
));

/** Berries and cream in turn, all round the edge. */
function crownOf(berries: DrawnLayer | undefined, cream: DrawnLayer | undefined): VNode[] {
  const places = spotsAround(FLOOR, 0.88, CROWN_PLACES).map((spot, index) => ({ ...spot, index }));
  return backToFront(places).map(({ at, order, index }) => {
    const layer = index % 2 === 0 ? berries : cream;
    if (!layer || order >= layer.progress) return <g />;
    return (
      <At at={at}>
        <Shadow rx={38} />
        {layer === berries ? (
          <Strawberry at={[0, 8]} shape={(index / 2) % STRAWBERRY_SHAPES} />
        ) : (
          <Pearl colour={layer.colour} />
        )}
      </At>
    );
  });
}

export function drawGrandMacaron({ layers }: Pick<FormProps, "layers">): Figure {
  const [body, ...above] = splitBody(layers, "rose");
  const isClosed = hasLayer(above, body.name);
  const [cream, covering] = coloursOf(above).filter(({ name }) => name !== body.name);
  const [berries, ...heart] = toppingsOf(above);
  const crown = crownOf(berries, cream);
  const middle = raised(inset(FLOOR, 84), 10);
  const shell = {
    colour: body.colour,
    pose: LEVEL,
    radius: RADIUS / SHELL_SCALE,
    scale: SHELL_SCALE,
  };
  const art = (
    <g>
      <Shadow rx={RADIUS * 0.92} opacity={0.5} />
      <MacaronShell {...shell} at={FLOOR.at} upturned />
      {cream && <Spread {...cream} surface={middle} />}
      {crown.slice(0, CROWN_PLACES / 2)}
      <Toppings layers={heart} surface={middle} />
      {covering && <Spread {...covering} surface={raised(middle, 34)} />}
      {crown.slice(CROWN_PLACES / 2)}
      {isClosed && <MacaronShell {...shell} at={raised(FLOOR, CROWN_HEIGHT).at} />}
    </g>
  );
  const awaitsLid = cream?.progress === 1 && heart.length === 0;
  const open = awaitsLid ? raised(FLOOR, CROWN_HEIGHT) : middle;
  const top = isClosed ? LID_TOP : open;
  return {
    art,
    footprint: round(RADIUS),
    height: -LID_TOP.at[1],
    top,
    workPoint: pointOn(top, [0.3, 0]),
  };
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  draw: drawGrandMacaron,
} satisfies SolidForm;
