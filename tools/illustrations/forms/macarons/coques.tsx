import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { pointOn, round, type Surface } from "../../kit/surface";
import { TRAYS } from "../../vocabulary/places";
import { batchOf } from "../batch";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { LEVEL } from "../posed";
import { LOW_TILT, MacaronShell, PipedRound, SHELL_HEIGHT, SHELL_RADIUS, shellTop } from "./shell";

type Look = { colour: string; filling?: string };

const BATTER_HEIGHT = 24;

function Batter({ colour }: Look): VNode {
  return (
    <g>
      <Shadow rx={SHELL_RADIUS * 0.88} />
      <PipedRound colour={colour} radius={SHELL_RADIUS - 4} height={BATTER_HEIGHT} />
    </g>
  );
}

function MeringueCap({ colour }: Look): VNode {
  return (
    <g>
      <Shadow rx={82} />
      <PipedRound colour={colour} radius={88} height={64} />
    </g>
  );
}

/** Baked, standing on the origin with its shadow. */
export function RisenShell({ colour }: Look): VNode {
  return (
    <g>
      <Shadow rx={SHELL_RADIUS * 0.96} />
      <MacaronShell at={[0, 3]} colour={colour} pose={{ ...LEVEL, tilt: LOW_TILT }} />
    </g>
  );
}

/** Flat side up, with or without its filling. */
export function UpturnedShell({ colour, filling }: Look): VNode {
  const level = SHELL_HEIGHT - 8;
  return (
    <g>
      <Shadow rx={SHELL_RADIUS * 0.9} />
      <MacaronShell at={[0, -level]} colour={colour} pose={LEVEL} upturned />
      {filling && <PipedRound at={[0, -level]} colour={filling} radius={70} height={44} />}
    </g>
  );
}

export function shellsOf(Body: (look: Look) => VNode, top: Surface): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const [body, ...above] = splitBody(layers, "ivoire");
    const art = (
      <g>
        <Body colour={body.colour} filling={coloursOf(above)[0]?.colour} />
        <Toppings layers={above} surface={top} variant={variant} />
      </g>
    );
    const workPoint = pointOn(top, ORIGIN);
    return { art, footprint: round(SHELL_RADIUS), height: -workPoint[1], top, workPoint };
  }
  return batchOf({ drawPiece, columns: 4, rows: 3 });
}

const PIPED = shellsOf(Batter, shellTop(BATTER_HEIGHT));
const MERINGUES = shellsOf(MeringueCap, { ...shellTop(SHELL_HEIGHT), dome: 20 });
const RISEN = shellsOf(RisenShell, shellTop(SHELL_HEIGHT));

/** White shells are plain meringue, which grows no foot. */
function drawAs(usual: SolidForm, props: FormProps): Figure {
  const [body] = coloursOf(props.layers);
  return (body?.name === "blanc" ? MERINGUES : usual).draw(props);
}

/** No colour tells batter from baked shells, but only batter waits on a tray. */
function stageOf({ place }: FormProps): SolidForm {
  return TRAYS.includes(place) ? PIPED : RISEN;
}

export default {
  ...RISEN,
  draw: (props) => drawAs(stageOf(props), props),
  inOven: { ...RISEN, draw: (props) => drawAs(RISEN, props) },
} satisfies SolidForm;
