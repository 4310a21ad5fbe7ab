import { Shadow } from "../../kit/light";
import { leanOf, shapeOf } from "../../kit/variants";
import { ChocolateCurl } from "../../toppings/sweets/chocolate";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";
import { ChocolateFan } from "./chocolate-fan";

export default batchOf({
  columns: 3,
  rows: 2,
  drawPiece: (layers, variant) => {
    const [{ colour }, curls] = splitBody(layers, "chocolat noir");
    const art = (
      <g>
        <Shadow at={[0, 8]} rx={95} ry={40} opacity={0.3} />
        <ChocolateFan
          at={[0, 50]}
          turn={leanOf(variant) / 4}
          colour={colour}
          lean={-50}
          facing={0}
        />
        {curls && (
          <ChocolateCurl
            at={[70, 72]}
            shape={shapeOf(variant)}
            turn={leanOf(variant)}
            scale={1.2}
          />
        )}
      </g>
    );
    return roundPiece(art, 120, 60);
  },
});
