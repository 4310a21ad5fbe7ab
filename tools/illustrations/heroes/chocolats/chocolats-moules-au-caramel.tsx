import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Gloss, Shadow, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { coatFill, linear, warmed } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { evenly } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { MouldedDome } from "./parts/moulded-dome";

const CHOCOLATE = COLOURS["chocolat noir"];
const DOMES: Point[] = [
  [420, 370],
  [670, 375],
  [260, 495],
  [810, 510],
];
const CUT_SHELL = "M-82 0C-82-62-46-94 0-94S82-58 82 8Z";
const CARAMEL =
  "M-71-9C-68-56-40-84 0-84S69-52 71-2L56-3C44 0 46 12 40 22 32 40-6 50-46 46S-92 28-72 18C-54 10-48 0-58-8Z";

function CutDome(): VNode {
  return (
    <g>
      <Shadow at={[6, -4]} rx={86} ry={26} />
      <path d="M-60-66C-30-112 40-112 72-70Q98-34 94-12L82 8Z" fill={coatFill(CHOCOLATE)} />
      <path d={CUT_SHELL} fill={warmed(CHOCOLATE, 0.12)} />
      <Shadow at={[0, 30]} rx={54} ry={17} />
      <Volume depth={7} shade="#6e2c08">
        <path
          d={CARAMEL}
          fill={linear(evenly("#84400f", "#c47826", "#d99236", "#b8681c", "#d88e30"), 90)}
        />
      </Volume>
      <Gloss
        along={[
          [-48, -30],
          [-36, -54],
          [-10, -66],
        ]}
        width={3.6}
      />
      <Gloss
        along={[
          [-26, -18],
          [-32, 6],
          [-60, 26],
          [-44, 36],
        ]}
        width={2.8}
      />
      <Gloss
        along={[
          [-14, 38],
          [8, 33],
          [24, 22],
        ]}
        width={1.6}
        opacity={0.6}
      />
    </g>
  );
}

export default function ChocolatsMoulesAuCaramel(): VNode {
  return (
    <g>
      <Plate at={[535, 490]} radius={460} />
      {DOMES.map((at) => (
        <MouldedDome at={at} colour={CHOCOLATE} scale={1.38} />
      ))}
      <At at={[525, 585]} scale={1.7}>
        <CutDome />
      </At>
    </g>
  );
}
