import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Glow } from "../../kit/light";
import { lerp, sample, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { line } from "../../kit/paths";
import type { StepPicture } from "../../picture";
import { type Cavity, mouthOf, onFrame, runnerOf, shelfOf, Walls } from "../cavity";

const ENAMEL = "#4a3028";
const EMBER = "#ff7a2a";
const LAMP = "#ffc873";
const SOOT = "#22150f";
const FAN_RADIUS = 100;

function Glowing({ d }: { d: string }): VNode {
  return (
    <g fill="none" stroke={EMBER}>
      {[52, 38, 24].map((width) => (
        <path d={d} stroke-width={width} stroke-opacity={0.12} />
      ))}
      <path d={d} stroke-width={11} />
      <path d={d} stroke={LAMP} stroke-width={4} />
    </g>
  );
}

function Fan({ isOn }: { isOn: boolean }): VNode {
  return (
    <g>
      <circle r={FAN_RADIUS} fill={SOOT} fill-opacity={isOn ? 0.75 : 0.4} />
      {isOn && <Glowing d="M-90 0a90 90 0 1 0 180 0a90 90 0 1 0-180 0" />}
      {times(6, (index) => (
        <path
          d="M0 0C10-30 0-60 22-72 50-58 44-20 0 0Z"
          transform={`rotate(${index * 60})`}
          fill={isOn ? "#c98f5c" : "#7a5036"}
        />
      ))}
      {[14, 38, 60, 80, 102].map((radius) => (
        <circle r={radius} fill="none" stroke={ENAMEL} stroke-opacity={0.8} stroke-width={5} />
      ))}
    </g>
  );
}

function Wires({ d, width }: { d: string; width: number }): VNode {
  return (
    <g fill="none">
      <path
        d={d}
        transform="translate(2 3)"
        stroke={SOOT}
        stroke-opacity={0.6}
        stroke-width={width}
      />
      <path d={d} stroke="#a88462" stroke-width={width} />
      <path
        d={d}
        transform="translate(-1 -1)"
        stroke="#f4d4a4"
        stroke-opacity={0.8}
        stroke-width={width * 0.3}
      />
    </g>
  );
}

type Props = {
  cavity: Cavity;
  mode: StepPicture["ovenMode"];
  /** The heights in the picture of its far and near edges. */ rack: readonly [number, number];
  isOff?: boolean;
};

export function OvenInside({ cavity, mode, rack, isOff }: Props): VNode {
  const { mouth, back } = cavity;
  const aboveRack = { back: { ...back, bottom: rack[0] }, mouth: { ...mouth, bottom: rack[1] } };
  const rails = [0.3, 0.5, 0.7].flatMap((down) =>
    [-1, 1].map((across) => line(runnerOf(aboveRack, across, down))),
  );
  const bars = sample(21, (share) => line(runnerOf(aboveRack, lerp(-1, 1, share), 1)));
  const [left, top] = onFrame(back, -0.86, 0);
  const loop = back.halfWidth * 0.191;
  const element = `M${left} ${top - 20}${`v40q0 18 18 18h${loop - 36}q18 0 18-18v-40m${loop} 0`.repeat(5)}`;
  return (
    <g clip-path={clip(mouthOf(cavity))}>
      <Walls cavity={cavity} colour={ENAMEL} />
      <Glow
        at={onFrame(mouth, 0, 0.42)}
        rx={mouth.halfWidth * 1.35}
        ry={(mouth.bottom - mouth.top) * 0.8}
        colour="#e8862e"
        opacity={isOff ? 0 : 0.62}
      />
      <Glow
        at={onFrame(back, -0.9, 0.25)}
        rx={260}
        ry={220}
        colour={LAMP}
        opacity={isOff ? 0 : 0.55}
      />
      <At at={onFrame(back, 0, 0.52)} scale={0.85}>
        <Fan isOn={mode === "fan"} />
      </At>
      {isOff ? <Wires d={element} width={9} /> : <Glowing d={element} />}
      <Wires d={rails.join("") + bars.join("")} width={5} />
      <Wires d={shelfOf(aboveRack, 1)} width={9} />
    </g>
  );
}
