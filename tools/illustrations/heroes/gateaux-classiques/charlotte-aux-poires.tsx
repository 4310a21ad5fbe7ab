import type { VNode } from "preact";
import { Palisade } from "../../forms/cakes/palisade";
import { At, Flat, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder, roundWall } from "../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { ORIGIN, times } from "../../kit/maths";
import { ballFill, linear, lit, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { onEllipse } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";

const RADIUS = 275;
const LEVEL = 186;
const PEAR = "#f1d684";

const PearSlice = stamp(() => {
  const shape = "M0 0C50-8 90-46 150-42 200-38 214 0 196 16 150 30 60 14 0 0Z";
  return (
    <g>
      <path
        d={shape}
        fill={linear(
          [
            [0, darken(PEAR, 0.1)],
            [0.3, PEAR],
            [1, "#fdf6d2"],
          ],
          90,
        )}
        stroke="#d0a94e"
        stroke-width={2}
      />
      <Gloss
        along={[
          [84, -22],
          [140, -33],
          [186, -20],
        ]}
        width={4}
      />
    </g>
  );
});

function PearRose({
  count,
  scale,
  height,
}: {
  count: number;
  scale: number;
  height: number;
}): VNode {
  return (
    <g>
      <Glow at={[4, 10 - height]} rx={235 * scale} colour={darken(PEAR, 0.4)} opacity={0.9} />
      {times(count, (index) => (
        <Flat at={[0, -height]} turn={270 - (index * 360) / count} scale={scale}>
          <PearSlice at={[8, 0]} />
        </Flat>
      ))}
    </g>
  );
}

function Ribbon({ colour }: { colour: string }): VNode {
  const loop = (
    <g>
      <path d="M-4 4C-22 30-40 52-62 70L-38 68-30 88C-12 62 0 34 6 6Z" fill={darken(colour, 0.1)} />
      <path d="M0 0C-30-44-92-52-94-14-96 22-40 22 0 0Z" fill={ballFill(lit(colour, 0.2))} />
      <path d="M-6 0C-36-16-70-18-74-8-70 4-36 6-6 0Z" fill={darken(colour, 0.35)} />
    </g>
  );
  return (
    <At at={[0, -62]}>
      <path d={roundWall(RADIUS + 26, 38)} fill={wallFill(colour)} />
      <At at={onEllipse(RADIUS + 26, 104, [0, -20])}>
        {loop}
        <At mirror>{loop}</At>
        <path d={dot(ORIGIN, 15, 18)} fill={ballFill(colour)} />
      </At>
    </At>
  );
}

export default function CharlotteAuxPoires({ palette }: HeroProps): VNode {
  return (
    <At at={[535, 515]}>
      <Plate radius={430} />
      <At scale={1.12}>
        <Shadow rx={RADIUS + 8} opacity={0.5} />
        <Palisade radius={RADIUS} colour="#ecc07a" count={22}>
          <Cylinder radius={RADIUS - 10} height={LEVEL} colour={COLOURS.ivoire} />
          <PearRose count={22} scale={1.24} height={LEVEL + 14} />
          <PearRose count={13} scale={0.76} height={LEVEL + 30} />
          <PearRose count={7} scale={0.3} height={LEVEL + 42} />
        </Palisade>
        <Ribbon colour={palette.thread} />
      </At>
    </At>
  );
}
