import type { VNode } from "preact";
import { stamp } from "../kit/at";
import { dim, lighten, SHADOW } from "../kit/colour";
import { Disc, roundWall } from "../kit/cylinder";
import { Glow, Shadow } from "../kit/light";
import { lerp } from "../kit/maths";
import { clip, linear, metalFill } from "../kit/paint";
import { curve, taper } from "../kit/paths";
import { arc } from "../kit/projection";
import { pathOf, round, type Surface } from "../kit/surface";
import type { Vessel } from "./place";

type Pot = {
  radius: number;
  footRadius: number;
  height: number;
  inside: string;
  outside: string;
  /** What shows at the bottom, when it is not the pot's own metal. */
  floor?: string;
  /** Drawn behind the wall. */
  handle?: VNode;
};

const LIP = 9;

function surfaceAt({ radius, footRadius, height }: Pot, level: number): Surface {
  return round(lerp(footRadius, radius, level) - LIP / 2, { at: [0, -height * level] });
}

function Lip({ pot, from, to }: { pot: Pot; from: number; to: number }): VNode {
  const edge = curve(arc(pot.radius, from, to, [0, -pot.height]));
  return (
    <g fill="none">
      <path d={edge} transform="translate(0 3)" stroke={dim(pot.outside, 0.4)} stroke-width={LIP} />
      <path d={edge} stroke={metalFill(lighten(pot.inside, 0.55))} stroke-width={LIP - 1} />
    </g>
  );
}

function Back({ pot }: { pot: Pot }): VNode {
  const { radius, footRadius, height, inside, floor = inside } = pot;
  const floorFill = linear(
    [
      [0, dim(floor, 0.14)],
      [0.6, lighten(floor, 0.22)],
      [1, floor],
    ],
    20,
  );
  return (
    <g>
      <Shadow rx={lerp(footRadius, radius, 0.4)} opacity={0.45} />
      {pot.handle}
      <Disc at={[0, -height]} radius={radius} fill={metalFill(inside, 180)} />
      <g clip-path={clip(pathOf(surfaceAt(pot, 1)))}>
        <Disc
          radius={footRadius - LIP / 2}
          fill={floorFill}
          stroke={dim(inside, 0.5)}
          stroke-opacity={0.35}
          stroke-width={4}
        />
        <Glow
          at={[-radius * 0.75, -height * 0.6]}
          rx={radius * 0.6}
          colour={SHADOW}
          opacity={0.16}
        />
      </g>
      <Lip pot={pot} from={180} to={360} />
    </g>
  );
}

function Front({ pot }: { pot: Pot }): VNode {
  const { radius, footRadius, height, outside } = pot;
  const band = (level: number, width: number): string =>
    taper(arc(lerp(footRadius, radius, level), 4, 176, [0, -height * level]), width);
  return (
    <g>
      <path d={roundWall(footRadius, height, radius)} fill={metalFill(outside)} />
      <path d={band(0.07, height * 0.14)} fill={dim(outside, 0.6)} fill-opacity={0.3} />
      <path d={band(0.17, height * 0.035)} fill={lighten(outside, 0.7)} fill-opacity={0.35} />
      <Lip pot={pot} from={0} to={180} />
    </g>
  );
}

/** A round metal vessel with a straight wall. */
export function potOf(pot: Pot): Vessel {
  return {
    kind: "vessel",
    footprint: round(pot.radius, { halfDepth: pot.footRadius }),
    rim: surfaceAt(pot, 1),
    surfaceAt: (level) => surfaceAt(pot, level),
    Back: stamp(() => <Back pot={pot} />),
    Front: stamp(() => <Front pot={pot} />),
  };
}
