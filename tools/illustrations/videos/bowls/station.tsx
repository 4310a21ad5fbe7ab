import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { Hand } from "../../kit/hand";
import { add, type Point, polar, scaled } from "../../kit/maths";
import type { Palette } from "../../kit/palette";
import { movedSurface, round, type Surface } from "../../kit/surface";
import { Table } from "../../kit/table";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import type { Vessel } from "../../places/place";
import { potOf } from "../../places/pot";
import { Burner } from "../../scenes/heat/burner";
import { COPPER, PanHandle } from "../../utensils/pan-handle";

// These gestures are drawn around the middle of the vessel's opening. The vessels are shallower
// than those of the steps, so that what happens at the bottom shows.

export const OPENING: Point = [510, 460];

const PAN_HEIGHT = 125;
const HANDLE_TURN = 16;

export const BOWL = bowlOf({ radius: 360, height: 200, inside: "#b9c0c7" });
export const PAN = potOf({
  radius: 335,
  footRadius: 320,
  height: PAN_HEIGHT,
  inside: "#bcc2c7",
  outside: COPPER,
});

function footOf(vessel: Vessel): Point {
  return scaled(vessel.rim.at, -1);
}

export function surfaceIn(vessel: Vessel, level: number): Surface {
  return movedSurface(vessel.surfaceAt(level), footOf(vessel), 1);
}

type Props = { palette: Palette; contents: ComponentChildren; children?: ComponentChildren };

export function Holding({ vessel, palette, contents }: Props & { vessel: Vessel }): VNode {
  return (
    <At at={footOf(vessel)}>
      <Filled vessel={vessel} palette={palette}>
        <At at={vessel.rim.at}>{contents}</At>
      </Filled>
    </At>
  );
}

export function Station({ palette, children }: Omit<Props, "contents">): VNode {
  return (
    <g>
      <Table palette={palette} linen={false} />
      <At at={OPENING}>{children}</At>
    </g>
  );
}

/** The left hand is on the rim at a `steadied` of 1, and out of the picture at 0. */
export function AtTheBowl({
  palette,
  contents,
  children,
  steadied = 1,
}: Props & { steadied?: number }): VNode {
  return (
    <Station palette={palette}>
      <Holding vessel={BOWL} palette={palette} contents={contents} />
      {steadied > 0 && <SteadyingHand on={[-640 + 300 * steadied, 25]} />}
      {children}
    </Station>
  );
}

export function SteadyingHand({ on }: { on: Point }): VNode {
  return <Hand pose="fist" at={add(on, [8, 82])} turn={4} scale={0.92} mirror />;
}

/** Raised, so that the flames stay in a 16:9 card. */
const HOB_RISE: Point = [0, -95];

export function AtTheHob({
  palette,
  contents,
  children,
  isHeld = true,
}: Props & { isHeld?: boolean }): VNode {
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
        <Burner under={round(320, { at: footOf(PAN) })} />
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
