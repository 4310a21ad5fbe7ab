import { At, stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { type Point, pointAt, times } from "../../kit/maths";
import { clip, glazeFill } from "../../kit/paint";
import { line, polygon, xy } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { plump, Shine, specks, type Tones } from "../../kit/shading";

const EGG = "M0-54C24-54 41-18 41 8 41 34 23 50 0 50-23 50-41 34-41 8-41-18-24-54 0-54Z";
const BROWN: Tones = ["#f9dfc2", "#e6b58a", "#bf8556", "#c8946a"];
const PALE: Tones = ["#fff3e0", "#f2d6b4", "#cfa67c", "#d8b48e"];
const YOLK: Tones = ["#ffd95a", "#f8b226", "#e58a12", "#d97a10"];

/** Lying on the origin with its shadow, 104 long. At a `lean` of 0 its point is up. */
export const Egg = stamp(({ lean, pale = false }: { lean: number; pale?: boolean }) => (
  <g>
    <Shadow at={[4, -4]} rx={44} ry={17} opacity={0.46} />
    <At at={[0, -40]} turn={lean}>
      <g clip-path={clip(EGG)}>
        <circle r={55} transform={`rotate(${-lean})`} fill={plump(pale ? PALE : BROWN)} />
      </g>
      <path d={specks({ rx: 34, ry: 42 }, 34, 0.8, lean)} fill="#9a6238" fill-opacity={0.35} />
    </At>
    <Glow at={[-15, -58]} rx={20} ry={12} turn={-30} opacity={0.55} />
  </g>
));

/** Standing on the origin, 68 wide. */
export const Yolk = stamp(() => (
  <g>
    <path d="M-34-16C-34-36-18-47 0-47S34-36 34-16C34 0 18 7 0 7S-34 0-34-16Z" fill={plump(YOLK)} />
    <Shine at={[0, -20]} rx={33} ry={26} bounce="#ffd04a" />
  </g>
));

const BREAK = times(
  18,
  (index): Point =>
    onEllipse(38, index * 20, [0, -44 + seeded(index).between(1, 5) * (index % 2 ? 1 : -1)]),
);

/** Half a shell standing on the origin with its shadow, 78 wide. */
export const CrackedShell = stamp(({ yolk = false }: { yolk?: boolean }) => {
  const nearEdge = line(BREAK.slice(0, 10));
  return (
    <g>
      <Shadow at={[4, 0]} rx={32} ry={13} />
      <path d={polygon(BREAK)} fill={glazeFill("#fbf1e0", 180)} />
      {yolk && <Yolk at={[0, -24]} scale={0.88} />}
      <path d={`${nearEdge}C-40-14-22 8 0 8S40-14 ${xy(pointAt(BREAK, 0))}Z`} fill={plump(BROWN)} />
      <path d={nearEdge} fill="none" stroke={LIGHT} stroke-width={1.8} />
    </g>
  );
});
