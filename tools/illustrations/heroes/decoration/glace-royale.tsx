import type { VNode } from "preact";
import { At, Flat } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { ORIGIN, type Point, polar, times } from "../../kit/maths";
import { circle, fluted, resized, turned } from "../../kit/outlines";
import { dot, line, polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { Writing } from "../../utensils/paper-cone";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const BISCUIT = "#bd7836";
const THICKNESS = 20;

function starOf(radius: number): Point[] {
  return times(10, (index) => polar(index % 2 ? radius * 0.54 : radius, index * 36 - 90));
}

function pearlsOf(radius: number, count: number): string {
  return turned(circle(radius, count), -90)
    .map((at) => dot(at, 3))
    .join("");
}

function snowflakeOf(radius: number, arms: number): string {
  const barbs = [0.45, 0.72].map((reach): Point[] => [
    [reach + 0.2, -0.18],
    [reach, 0],
    [reach + 0.2, 0.18],
  ]);
  const arm: Point[][] = [[ORIGIN, [1, 0]], ...barbs];
  return times(arms, (index) =>
    arm.map((stroke) => line(resized(turned(stroke, (index * 360) / arms - 90), radius))).join(""),
  ).join("");
}

const STAR = {
  outline: starOf(205),
  piping: polygon(starOf(172)) + polygon(starOf(62)) + pearlsOf(96, 5) + pearlsOf(124, 5),
};
const ROUND = { outline: fluted(170, 18, 10), piping: snowflakeOf(116, 6) + pearlsOf(142, 18) };

function IcedBiscuit({
  at,
  turn,
  outline,
  piping,
}: typeof STAR & { at: Point; turn: number }): VNode {
  const edge = turned(outline, turn);
  const thread = (height: number, colour: string, width: number): VNode => (
    <Flat at={[0, -THICKNESS - height]} turn={turn}>
      <path d={piping} fill="none" stroke={colour} stroke-width={width} />
    </Flat>
  );
  return (
    <At at={at}>
      <CastShadow d={polygon(projectAll(edge))} height={7} />
      <Prism outline={edge} bands={[{ colour: BISCUIT, height: THICKNESS, texture: "crust" }]} />
      {thread(-3, darken(BISCUIT, 0.3), 11)}
      {thread(0, "#e2d8c8", 10)}
      {thread(3, "#ffffff", 8.5)}
    </At>
  );
}

export default function GlaceRoyale({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 480]} radius={490} colour={palette.enamel} />
      <IcedBiscuit {...STAR} at={[460, 362]} turn={-14} />
      <IcedBiscuit {...ROUND} at={[255, 495]} turn={12} />
      <IcedBiscuit {...ROUND} at={[780, 455]} turn={0} />
      <IcedBiscuit {...STAR} at={[550, 595]} turn={8} />
      <Writing on={[780, 374]} colour={COLOURS.blanc} />
    </g>
  );
}
