import type { VNode } from "preact";
import { Stream } from "../../forms/mixtures/falling";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { add, type Point } from "../../kit/maths";
import { ballFill, clip, wallFill } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { LINEN, Table } from "../../kit/table";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { bodyColour } from "../step-facts";
import { UNDER_THE_STRAINER } from "./straining";

const NECK: Point = [470, 180];
const POUCH_DROP = 220;
const POUCH = "M-20 20C-40 60-118 84-112 150-106 238 106 238 112 150 118 84 40 60 20 20Z";
const GATHERED =
  "M-22 30C-14-10-26-50-66-96Q-34-88-22-112 0-92 24-110 34-86 62-92C26-50 14-10 22 30Z";
const STRIPES = "M-120 128Q0 196 120 128M-120 150Q0 218 120 150";
const TWISTS = [-1, -0.5, 0, 0.5, 1]
  .map((side) =>
    taper(
      [
        [side * 14 + 10, 24],
        [side * 44 - 8, 76],
        [side * 84 - 14, 150],
      ],
      9,
    ),
  )
  .join("");

/** A tea towel closed round what it strains, held by its neck on the origin. */
function Pouch({ thread }: { thread: string }): VNode {
  return (
    <g>
      <path d={GATHERED} fill={wallFill(LINEN)} />
      <path d={POUCH} fill={ballFill(LINEN)} />
      <g clip-path={clip(POUCH)}>
        <path d={STRIPES} fill="none" stroke={thread} stroke-opacity={0.6} stroke-width={7} />
        <path d={TWISTS} fill={darken(LINEN, 0.3)} fill-opacity={0.5} />
      </g>
    </g>
  );
}

function draw(props: SceneProps): VNode {
  const { art, top } = stage(props, UNDER_THE_STRAINER);
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      {art}
      <Stream
        from={add(NECK, [0, POUCH_DROP - 20])}
        to={top.at}
        colour={bodyColour(props)}
        width={16}
      />
      <At at={NECK}>
        <Hand pose="hold" scale={0.9}>
          <At scale={1 / 0.9}>
            <Pouch thread={props.palette.thread} />
          </At>
        </Hand>
        <Hand pose="hold" at={[-84, 130]} scale={0.9} mirror />
        <Arrow along={arc(160, 70, -20, [10, 150])} />
      </At>
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
