import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { browning, darken, lighten, SHADOW } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { backToFront, lerp, rotated, sample } from "../../kit/maths";
import { ballFill, lit, topFill } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { pathOf, pointOn, round, type Spot } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { spotsAround } from "../../toppings/laying";
import { COLOURS } from "../../vocabulary/colours";
import type { ShellSize } from "./tart-shell";

// Each is centred on the origin, at the height of the tartlet's rim.

export const TARTLET: ShellSize = { radius: 112, height: 48, thickness: 10 };
export const ICING_DOME = 24;

const RIBBON_OFFSETS = [-0.52, 0, 0.52];
const RIBBON_DIRECTIONS = [52, 128];

/** Ribbons of dough crossed in diamonds over a conversation's royal icing, which swells as it bakes. */
export const CrossedIcing = stamp(({ baked }: { baked: boolean }) => {
  const top = round(TARTLET.radius - 5, { dome: baked ? ICING_DOME : 4 });
  const dough = baked ? browning(0.5) : COLOURS["pâte crue"];
  const ribbons = RIBBON_DIRECTIONS.flatMap((direction) =>
    RIBBON_OFFSETS.map((offset) => {
      const reach = Math.sqrt(1 - offset ** 2);
      return curve(
        sample(7, (share) =>
          pointOn(top, rotated([lerp(-reach, reach, share), offset], direction)),
        ),
      );
    }),
  );
  return (
    <g>
      <path d={pathOf(top)} fill={baked ? ballFill("#eed6ae") : topFill(COLOURS.blanc)} />
      <Glow at={pointOn(top, [-0.3, -0.1])} rx={52} opacity={0.5} />
      {ribbons.map((ribbon) => (
        <g fill="none">
          <path
            d={ribbon}
            transform="translate(1.5 2)"
            stroke={SHADOW}
            stroke-opacity={0.16}
            stroke-width={10}
          />
          <path d={ribbon} stroke={darken(dough, 0.24)} stroke-width={7.5} />
          <path d={ribbon} transform="translate(0 -2)" stroke={dough} stroke-width={6.5} />
          <path
            d={ribbon}
            transform="translate(-0.6 -3.4)"
            stroke={lit(dough, 0.45)}
            stroke-width={1.6}
            stroke-dasharray="22 7 9 12"
          />
        </g>
      ))}
    </g>
  );
});

export const CreamMound = stamp(({ cream }: { cream: string }) => (
  <path
    d="M-68-4C-74-50-40-76 0-76S74-50 68-4C50 34-50 34-68-4Z"
    fill={ballFill(lighten(cream, 0.4))}
  />
));

/** Raspberries standing around a dome of cream, with three more on top. */
export const RaspberryDome = stamp(({ cream }: { cream: string }) => {
  const ring = backToFront(spotsAround(round(TARTLET.radius - 28), 1, 11));
  const berry = ({ at }: Pick<Spot, "at">, index: number): VNode => (
    <At at={at} scale={0.8}>
      <Shadow at={[0, -4]} rx={28} />
      <Raspberry shape={shapeOf(index)} />
    </At>
  );
  return (
    <g>
      {ring.filter(({ at }) => at[1] < 0).map(berry)}
      <CreamMound cream={cream} />
      {backToFront(spotsAround(round(25, { at: [0, -56], turn: 180 }), 1, 3)).map(berry)}
      {ring.filter(({ at }) => at[1] >= 0).map(berry)}
    </g>
  );
});
