import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import { add, type Point, polar, scaled } from "../../../kit/maths";
import { round } from "../../../kit/surface";
import { potOf } from "../../../places/pot";
import { Burner } from "../../../scenes/heat/burner";
import { COPPER, PanHandle } from "../../../utensils/pan-handle";
import { footOf, Holding, Station, type StationProps } from "./station";

const PAN_HEIGHT = 125;
const HANDLE_TURN = 16;

export const PAN = potOf({
  radius: 335,
  footRadius: 320,
  height: PAN_HEIGHT,
  inside: "#bcc2c7",
  outside: COPPER,
});

/** Raised, so that the flames stay in a 16:9 card. */
const HOB_RISE: Point = [0, -95];

/** The camera follows the pan, so it is the burner that slides aside. */
const BURNER_AWAY: Point = [880, -60];

type Props = StationProps & {
  isHeld?: boolean;
  /** From on the flame at 0 to beside it at 1. */
  offTheHeat?: number;
};

export function AtTheHob({
  palette,
  contents,
  children,
  isHeld = true,
  offTheHeat = 0,
}: Props): VNode {
  const root: Point = [-318, -16];
  const handle = <PanHandle at={[-190, 0]} />;
  const grip = {
    at: add(root, polar(160, 180 + HANDLE_TURN)),
    turn: HANDLE_TURN,
    scale: 0.85,
    mirror: true,
  };
  return (
    <Station palette={palette}>
      <At at={HOB_RISE}>
        <Burner under={round(320, { at: add(footOf(PAN), scaled(BURNER_AWAY, offTheHeat)) })} />
        {isHeld ? (
          <Hand pose="grip" {...grip}>
            {handle}
          </Hand>
        ) : (
          <At {...grip}>{handle}</At>
        )}
        <Holding vessel={PAN} palette={palette} contents={contents} />
        {children}
      </At>
    </Station>
  );
}
