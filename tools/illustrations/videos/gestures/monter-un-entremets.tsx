import type { VNode } from "preact";
import { StrawberryRow } from "../../forms/cakes/set-fruit";
import { Level } from "../../forms/mixtures/mixture";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Cylinder } from "../../kit/cylinder";
import { Hand } from "../../kit/hand";
import { add, along, lerp, sample, sin, towards } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, topFill } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { inset, pathOf } from "../../kit/surface";
import { wallsOf } from "../../kit/walls";
import { Snowflake } from "../../scenes/cold/snowflake";
import { paletteKnife } from "../../utensils/palette-knife";
import { Piping } from "../../utensils/piping-bag";
import { type Tool, Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { InRing, OnPlate, RING } from "../props/cake-ring";
import { BASE, Bank, BORDER, BRIM, CREAM, FLOOR, Fruit, Layer } from "../props/ring-layers";
import { COLD } from "../shared/colours";
import { valueAt } from "../shared/motion/keyframes";
import { drawnPart, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating } from "../shared/motion/timing";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";
import { SpongeDisc } from "../shared/solids/sponge-disc";

const FROST = "#dcecf5";
const SMOOTH_TOP = pathOf(inset(BRIM, -4));

function Bordering({ time, palette }: FrameProps): VNode {
  const piped = lerp(0.25, 0.9, time);
  const contents = (
    <g>
      <Fruit />
      <Cord d={curve(drawnPart(BORDER, piped))} width={58} colour={CREAM} />
    </g>
  );
  return (
    <InRing palette={palette} contents={contents}>
      <Cue time={time} from={-0.1} to={1} path={arc(160, 190, 340, [0, -30])} />
      <Piping
        on={add(along(BORDER, piped), [0, -18])}
        lean={22}
        colour={CREAM}
        nozzle="plain"
        scale={0.8}
      />
    </InRing>
  );
}

function Banking({ time, palette }: FrameProps): VNode {
  const { beat } = repeating(time, 3);
  const angle = lerp(205, 320, time);
  const [foot, lip] = [onEllipse(220, angle, FLOOR), onEllipse(300, angle, BRIM.at)];
  const contents = (
    <g>
      <Fruit />
      <Cord d={curve(BORDER)} width={58} colour={CREAM} />
      <Bank to={angle + 6} />
    </g>
  );
  return (
    <InRing palette={palette} contents={contents}>
      <Wielding
        tool={paletteKnife(CREAM)}
        on={towards(foot, lip, sin(beat * 180))}
        slant={-16}
        scale={0.85}
      />
      <Arrow along={[onEllipse(170, angle - 22, FLOOR), onEllipse(300, angle - 22, BRIM.at)]} />
    </InRing>
  );
}

function Pressing({ time, palette }: FrameProps): VNode {
  const height = valueAt(time, { 0: 90, 0.5: 12, 0.85: 0 });
  return (
    <InRing palette={palette} contents={<Layer height={height} />}>
      <Hand pose="flat" at={[70, -RING.height - 24 - height]} turn={-12} />
      <Cue time={time} from={-0.1} to={1.1} path={route([-170, -380], [-170, -230])} />
    </InRing>
  );
}

function Levelling({ time, palette }: FrameProps): VNode {
  const edge = lerp(-RING.height - 150, -RING.height + 176, phase(time, 0, 0.95));
  const coils = sample(80, (share) => onEllipse(lerp(10, 292, share), share * 1440, BRIM.at));
  const contents = (
    <g>
      <Level surface={BRIM} colour={darken(CREAM, 0.1)} />
      <Cord d={curve(coils)} width={44} colour={CREAM} />
      <path d={SMOOTH_TOP} fill={topFill(CREAM)} clip-path={clip(`M-400-400H400V${edge}H-400Z`)} />
    </g>
  );
  const { art } = paletteKnife(CREAM);
  const longPalette: Tool = { art: <g transform="scale(1.7 1)">{art}</g>, tip: [-460, 0] };
  return (
    <InRing palette={palette} contents={contents}>
      <Wielding tool={longPalette} on={[-20, edge]} slant={0} scale={1} />
      <Cue time={time} from={-0.1} to={1} path={route([-410, -280], [-410, -20])} />
    </InRing>
  );
}

function Chilling({ time, palette }: FrameProps): VNode {
  return (
    <InRing
      palette={{ ...palette, table: FROST, enamel: COLD }}
      contents={<path d={SMOOTH_TOP} fill={topFill(CREAM)} />}
    >
      <Snowflake at={[0, -375]} colour={COLD} turn={60 * time} scale={1.5} />
    </InRing>
  );
}

function Unmoulded({ palette }: FrameProps): VNode {
  return (
    <OnPlate palette={palette}>
      <SpongeDisc radius={RING.radius} height={BASE} />
      <At at={FLOOR}>
        <Cylinder radius={RING.radius} height={RING.height - BASE} colour={CREAM} />
      </At>
      {wallsOf(circle(RING.radius)).map((wall) => (
        <StrawberryRow wall={wall} height={BASE} />
      ))}
    </OnPlate>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.085,
  Frame: endingWell(
    inShots({
      0: Bordering,
      0.19: Banking,
      0.41: Pressing,
      0.56: Levelling,
      0.75: Chilling,
      0.91: Unmoulded,
    }),
  ),
} satisfies Gesture;
