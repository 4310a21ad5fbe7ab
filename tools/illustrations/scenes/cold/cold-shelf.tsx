import type { ComponentChildren, VNode } from "preact";
import type { Box } from "../../figure";
import { At } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { clip, linear, metalFill, STEEL } from "../../kit/paint";
import { line } from "../../kit/paths";
import { HEIGHT, WIDTH } from "../../kit/svg";
import { enamelFill } from "../../places/enamel";
import { type Cavity, mouthOf, runnerOf, shelfOf, Walls } from "../cavity";
import { StepProbe, StepTimer } from "../readings";
import type { SceneProps } from "../scene";
import { stage } from "../stage";
import { Covering, putAway } from "../waiting/covering";
import { Film } from "../waiting/film";
import { Snowflake } from "./snowflake";

export const COMPARTMENT: Cavity = {
  mouth: { halfWidth: 506, top: 30, bottom: 722 },
  back: { halfWidth: 430, top: 30, bottom: 290 },
};

const ON_THE_SHELF: Box = { centre: [515, 462], width: 780, height: 470 };
const GLASS = linear(
  [
    [0, "#b9d3dc", 0.75],
    [1, "#e6f3f5", 0.9],
  ],
  90,
);
const REFLECTIONS = "M250 290H350L170 722H40ZM380 290H404L236 722H204ZM860 290H920L830 722H750Z";
const LAMP = "#fff0c4";
const COLD_BLUE = "#4a8cc0";

function Fittings({ colour }: { colour: string }): VNode {
  const ribs = [0.3, 0.52, 0.74]
    .flatMap((down) => [-1, 1].map((across) => line(runnerOf(COMPARTMENT, across, down))))
    .join("");
  return (
    <g>
      <path d={ribs} transform="translate(0 7)" stroke={dim(colour, 0.22)} stroke-width={10} />
      <path d={ribs} stroke={lighten(colour, 0.7)} stroke-width={9} />
      <Glow at={[WIDTH / 2, 50]} rx={520} ry={250} colour="#ffffff" opacity={0.8} />
      <Glow at={[WIDTH / 2, 40]} rx={230} ry={70} colour={LAMP} opacity={0.9} />
      <ellipse cx={WIDTH / 2} cy={38} rx={110} ry={24} fill="#ffffff" />
      <path d={shelfOf(COMPARTMENT, 1)} fill={GLASS} />
      <path d={REFLECTIONS} fill="#ffffff" fill-opacity={0.25} />
    </g>
  );
}

function Badge({ flakes }: { flakes: number }): VNode {
  const half = flakes * 36 + 6;
  return (
    <At at={[WIDTH / 2, 148]}>
      <rect
        x={-half}
        y={-42}
        width={2 * half}
        height={84}
        rx={42}
        fill={enamelFill(COLD_BLUE, 60)}
        stroke="#ffffff"
        stroke-width={4}
      />
      {times(flakes, (index) => (
        <Snowflake colour="#ffffff" at={[(index - (flakes - 1) / 2) * 68, 0]} scale={0.7} />
      ))}
    </At>
  );
}

type Props = SceneProps & {
  wall: string;
  /** One marks a fridge, three a freezer. */
  flakes: number;
  /** What lies in the drawer under the shelf. */
  drawer: VNode;
  /** What stands at the back. */
  children: ComponentChildren;
};

/** The subject on the glass shelf of an open fridge or freezer. */
export function ColdShelf({ wall, flakes, drawer, children, ...props }: Props): VNode {
  const staged = stage(putAway(props), ON_THE_SHELF);
  const { halfWidth, top, bottom } = COMPARTMENT.mouth;
  const opening = { x: WIDTH / 2 - halfWidth, width: 2 * halfWidth };
  return (
    <g>
      <rect width={WIDTH} height={HEIGHT} fill={enamelFill(props.palette.enamel)} />
      <rect {...opening} y={bottom} height={HEIGHT} fill={dim(wall, 0.25)} />
      {drawer}
      <rect
        {...opening}
        y={bottom + 42}
        height={HEIGHT}
        fill={wall}
        fill-opacity={0.45}
        stroke="#ffffff"
        stroke-width={5}
      />
      <Walls cavity={COMPARTMENT} colour={wall} />
      <g clip-path={clip(mouthOf(COMPARTMENT))}>
        <Fittings colour={wall} />
        <Badge flakes={flakes} />
        {children}
        {staged.art}
      </g>
      <rect {...opening} y={bottom - 2} height={20} fill={metalFill(lighten(STEEL, 0.4), 90)} />
      <rect
        {...opening}
        y={top}
        height={HEIGHT}
        rx={22}
        fill="none"
        stroke="#f7f9f9"
        stroke-width={20}
      />
      {props.subject?.form.kind === "mixture" ? (
        <Film over={staged} />
      ) : (
        <Covering {...props} over={staged} />
      )}
      <StepProbe {...props} top={staged.top} />
      <StepTimer {...props} at={[936, 708]} />
    </g>
  );
}
