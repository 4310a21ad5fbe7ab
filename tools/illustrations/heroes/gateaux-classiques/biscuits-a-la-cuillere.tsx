import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/baked";
import { FINGER } from "../../forms/cakes/palisade";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow, Volume } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { Texture } from "../../kit/texture";
import { LooseCrumbs } from "./parts/loose-crumbs";

const BLOND = "#efc27a";

function LyingFinger({ at, turn, shape }: { at: Point; turn: number; shape: number }): VNode {
  const outline = turned(
    rectangle(FINGER.width / 2, FINGER.height * 0.62, FINGER.width / 2 - 1),
    turn,
  );
  return (
    <At at={at} scale={1.32}>
      <CastShadow d={polygon(outline)} height={9} opacity={0.55} />
      <Texture of="crust">
        <path d={polygon(outline)} transform="translate(1 9)" fill={browning(0.44)} />
        <Volume depth={11} shade={browning(0.55)}>
          <path d={polygon(outline)} fill={BLOND} />
        </Volume>
      </Texture>
      <SugarVeil
        at={[-3, -8]}
        turn={turn + 90}
        rx={FINGER.height * 0.55 + (shape % 2)}
        ry={FINGER.width * 0.36}
        thickness={0.6}
      />
    </At>
  );
}

export default function BiscuitsALaCuillere(): VNode {
  return (
    <g>
      <Plate at={[535, 470]} radius={470} />
      <SugarVeil at={[520, 590]} rx={260} ry={70} thickness={0.3} />
      {times(5, (index) => (
        <LyingFinger
          at={[270 + index * 132, 410 + index * 16]}
          turn={32 + index * 2}
          shape={index}
        />
      ))}
      <LyingFinger at={[560, 300]} turn={-76} shape={0} />
      <LyingFinger at={[500, 402]} turn={-80} shape={1} />
      <LooseCrumbs at={[380, 620]} colour={BLOND} />
    </g>
  );
}
