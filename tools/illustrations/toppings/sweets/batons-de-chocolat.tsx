import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { pointOn } from "../../kit/surface";
import { Baton } from "../baton";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";

const CHOCOLATE = "#54301f";
const BAR = { colour: CHOCOLATE, ribs: darken(CHOCOLATE, 0.5), width: 22, height: 11 };

/** Two bars across the dough, where it will be rolled over them. */
function Over({ surface, progress }: OverProps): VNode {
  const scale = fittingScale(surface, 70);
  const length = Math.round((surface.halfDepth * 1.8) / scale);
  return (
    <g>
      {[-0.62, 0.1].slice(0, Math.ceil(progress * 2)).map((across) => (
        <Baton
          {...BAR}
          at={pointOn(surface, [across, 0])}
          scale={scale}
          facing={surface.turn + 88}
          length={length}
        />
      ))}
    </g>
  );
}

export default {
  colour: CHOCOLATE,
  height: BAR.height,
  Over,
  Piece: () => <Baton {...BAR} facing={20} length={190} />,
} satisfies Topping;
