import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { darken, dim, lighten, mix, SHADOW } from "../../kit/colour";
import { clip, linear, metalFill } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { HEIGHT, WIDTH } from "../../kit/svg";
import { LINEN, Table } from "../../kit/table";
import { enamelFill } from "../../places/enamel";
import { type Cavity, mouthOf } from "../cavity";
import type { Scene, SceneProps } from "../scene";
import { ControlPanel, TRIM } from "./control-panel";
import { Counter } from "./counter";
import { OvenInside } from "./oven-inside";

const WINDOW: Cavity = {
  mouth: { halfWidth: 322, top: 322, bottom: 690 },
  back: { halfWidth: 250, top: 322, bottom: 570 },
};
const [LEFT, OVEN_WIDTH] = [140, 800];
const REFLECTIONS = "M330 322H450L290 690H218V580ZM480 322H510L350 690H320Z";
const TOWEL =
  "M0-6Q0-20 14-20H122Q136-20 136-6C140 100 150 220 152 318Q110 332 72 322T-12 326C-8 220-2 100 0-6Z";
const PLEATS = linear([
  [0, LINEN],
  [0.16, "#ffffff"],
  [0.36, darken(LINEN, 0.09)],
  [0.54, lighten(LINEN, 0.6)],
  [0.76, darken(LINEN, 0.11)],
  [0.9, LINEN],
  [1, darken(LINEN, 0.12)],
]);

function Towel({ thread }: Palette): VNode {
  return (
    <g>
      <path d={TOWEL} transform="translate(12 14)" fill={SHADOW} fill-opacity={0.25} />
      <path d={TOWEL} fill={PLEATS} />
      <g clip-path={clip(TOWEL)} fill="none" stroke={thread} stroke-opacity={0.75}>
        {[3, 15, 3].map((width, index) => (
          <path d={`M-14 ${250 + index * 18}q44-10 86-2t84-4`} stroke-width={width} />
        ))}
      </g>
    </g>
  );
}

function Cupboards({ table }: Palette): VNode {
  return (
    <g>
      {[-200, 990].map((x) => (
        <rect
          x={x}
          y={130}
          width={290}
          height={610}
          rx={6}
          fill={SHADOW}
          fill-opacity={0.05}
          stroke={mix(table, SHADOW, 0.2)}
          stroke-width={4}
        />
      ))}
      <rect x={LEFT - 6} width={OVEN_WIDTH + 22} height={HEIGHT} fill={SHADOW} fill-opacity={0.3} />
    </g>
  );
}

function Handle(): VNode {
  return (
    <g>
      <rect x={214} y={270} width={672} height={22} rx={11} fill={SHADOW} fill-opacity={0.28} />
      <rect x={200} y={248} width={680} height={26} rx={13} fill={metalFill(TRIM, 90)} />
      {[222, 830].map((x) => (
        <rect x={x} y={242} width={28} height={38} rx={8} fill={metalFill(TRIM)} />
      ))}
    </g>
  );
}

function draw({ palette, step }: SceneProps): VNode {
  const { enamel } = palette;
  const glass = mouthOf(WINDOW);
  return (
    <g>
      <Table palette={palette} linen={false} />
      <Cupboards {...palette} />
      <rect x={LEFT} width={OVEN_WIDTH} height={HEIGHT} fill={enamelFill(enamel)} />
      <rect
        x={LEFT + 12}
        y={216}
        width={OVEN_WIDTH - 24}
        height={540}
        rx={22}
        fill={enamelFill(enamel, 25)}
        stroke={dim(enamel, 0.55)}
        stroke-width={5}
      />
      <Counter colour={palette.table} bottom={76} />
      <At at={[WIDTH / 2, 150]} scale={1.1}>
        <ControlPanel step={step} />
      </At>
      <path d={glass} stroke={metalFill(TRIM, 30)} stroke-width={40} />
      <OvenInside cavity={WINDOW} mode={step.ovenMode} rack={[530, 630]} />
      {step.utensilIds.includes("plaque-de-cuisson") && (
        <Tray at={[WIDTH / 2, 578]} halfWidth={240} halfDepth={84} lined={false} />
      )}
      <path d={REFLECTIONS} fill="#ffffff" fill-opacity={0.07} />
      <path d={glass} fill="none" stroke="#211b1c" stroke-width={24} />
      <Handle />
      <At at={[690, 262]}>
        <Towel {...palette} />
      </At>
    </g>
  );
}

export default { draw } satisfies Scene;
