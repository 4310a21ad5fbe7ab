import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import { Rack } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { FirSprig } from "./biscuit-props/fir-sprig";

const TONGUE = {
  shape: "tongue",
  colour: browning(0.66),
  finish: "frost",
  thickness: 17,
  scale: 1.85,
} as const;

export default function LanguesDePainDEpicesGlacees(): VNode {
  return (
    <g>
      <Rack at={[540, 440]} halfWidth={470} halfDepth={400} />
      <CutBiscuit {...TONGUE} at={[270, 420]} facing={-62} />
      <CutBiscuit {...TONGUE} at={[530, 410]} facing={-60} />
      <CutBiscuit {...TONGUE} at={[790, 420]} facing={-64} />
      <CutBiscuit {...TONGUE} at={[560, 545]} facing={8} tilt={0.68} />
      <FirSprig at={[170, 670]} turn={195} />
    </g>
  );
}
