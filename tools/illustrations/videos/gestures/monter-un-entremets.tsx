import type { VNode } from "preact";
import { Cord } from "../../forms/cakes/cord";
import { StrawberryRow } from "../../forms/cakes/set-fruit";
import { Level } from "../../forms/mixtures/mixture";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Hand } from "../../kit/hand";
import { add, along, lerp, ORIGIN, pointAt, sample, sin, towards } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, topFill } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { inset, pathOf } from "../../kit/surface";
import { wallsOf } from "../../kit/walls";
import { STRAWBERRY_SHAPES, Strawberry } from "../../toppings/fruit/strawberry";
import { paletteKnife } from "../../utensils/palette-knife";
import { Piping } from "../../utensils/piping-bag";
import { type Tool, Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { InRing, RING } from "../props/cake-ring";
import {
  BASE,
  Bank,
  BERRIES,
  BORDER,
  BRIM,
  CREAM,
  FLOOR,
  Fruit,
  Layer,
} from "../props/ring-layers";
import { BothSides } from "../shared/hands/both-sides";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { drawnPart, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating } from "../shared/motion/timing";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";
import { SpongeDisc } from "../shared/solids/sponge-disc";

const LAST_BERRIES = 2;

function Lining({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, LAST_BERRIES);
  const index = BERRIES.length - LAST_BERRIES + done;
  const spot = pointAt(BERRIES, index);
  const held = add(spot, placeAt(beat, { 0: [-20, 70], 0.6: ORIGIN, 0.7: ORIGIN, 1: [50, 60] }));
  const isPlaced = beat > 0.66;
  return (
    <InRing palette={palette} contents={<Fruit count={isPlaced ? index + 1 : index} />}>
      <Hand pose="hold" at={add(held, [0, -50])} scale={0.9}>
        {!isPlaced && <Strawberry at={[0, 55]} shape={index % STRAWBERRY_SHAPES} />}
      </Hand>
      <Cue
        time={beat}
        from={-0.1}
        to={0.8}
        path={route(add(spot, [-110, 130]), add(spot, [-80, 40]))}
      />
    </InRing>
  );
}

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
      <path
        d={pathOf(inset(BRIM, -4))}
        fill={topFill(CREAM)}
        clip-path={clip(`M-400-400H400V${edge}H-400Z`)}
      />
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

function Unmoulding({ time, palette }: FrameProps): VNode {
  const lift = 820 * phase(time, 0, 0.8) ** 1.5;
  const cake = (
    <g>
      <SpongeDisc radius={RING.radius} height={BASE} />
      <At at={FLOOR}>
        <Cylinder radius={RING.radius} height={RING.height - BASE} colour={CREAM} />
      </At>
      {wallsOf(circle(RING.radius)).map((wall) => (
        <StrawberryRow wall={wall} height={BASE} />
      ))}
    </g>
  );
  return (
    <InRing palette={palette} lift={lift} contents={cake}>
      <BothSides>
        <Hand pose="fist" at={[RING.radius + 6, -40 - lift]} scale={0.85} />
      </BothSides>
      <Cue time={time} from={-0.1} to={0.6} path={route([0, -240], [0, -400])} />
    </InRing>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.22,
  Frame: endingWell(
    inShots({
      0: Lining,
      0.16: Bordering,
      0.33: Banking,
      0.51: Pressing,
      0.63: Levelling,
      0.8: Unmoulding,
    }),
  ),
} satisfies Gesture;
