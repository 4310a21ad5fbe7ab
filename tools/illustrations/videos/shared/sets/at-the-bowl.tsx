import type { VNode } from "preact";
import { Hand } from "../../../kit/hand";
import { add, type Point } from "../../../kit/maths";
import { bowlOf } from "../../../places/bowl";
import { Holding, Station, type StationProps } from "./station";

export const BOWL = bowlOf({ radius: 360, height: 200, inside: "#b9c0c7" });
/** The left hand is on the rim at a `steadied` of 1, and out of the picture at 0. */
export function AtTheBowl({
  palette,
  contents,
  children,
  steadied = 1,
}: StationProps & { steadied?: number }): VNode {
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
