import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import { At, stamp } from "../../kit/at";
import { Board, Paper } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { fluted } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { dot, polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { arrangeOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { BlindBaked } from "./parts/blind-baked";

const SANDY = browning(0.3);
const BISCUIT = { radius: 104, height: 20 };
/** How far each biscuit of the pile sits off centre. */
const PILE = [0, 9, -6, 7, -3];

const FlutedBiscuit = stamp(() => {
  const outline = fluted(BISCUIT.radius, 16, 10);
  const pricks = arrangeOn(round(42, { at: [0, -BISCUIT.height] }), 42).map(({ at }) =>
    dot(at, 4, 2.6),
  );
  return (
    <g>
      <Shadow rx={BISCUIT.radius * 0.92} />
      <Texture of="crust">
        <Prism outline={outline} bands={[{ colour: browning(0.4), height: BISCUIT.height }]} />
        <path
          d={polygon(projectAll(outline, BISCUIT.height))}
          fill={radial([
            [0, browning(0.1)],
            [0.7, browning(0.2)],
            [1, browning(0.42)],
          ])}
        />
        <path d={pricks.join("")} fill={browning(0.65)} />
      </Texture>
    </g>
  );
});

export default function PateSablee(): VNode {
  return (
    <g>
      <Board at={[540, 462]} halfWidth={475} halfDepth={500} />
      <Paper at={[540, 460]} halfWidth={440} halfDepth={450} />
      <At at={[640, 400]} scale={0.94}>
        <BlindBaked size={TART} crust={SANDY} />
      </At>
      <At at={[245, 600]} scale={1.25}>
        {PILE.map((shift, level) => (
          <FlutedBiscuit at={[shift, -level * (BISCUIT.height + 2)]} />
        ))}
      </At>
      <FlutedBiscuit at={[520, 632]} scale={1.15} />
      <LooseCrumbs at={[740, 610]} colour={SANDY} scale={1.3} />
    </g>
  );
}
