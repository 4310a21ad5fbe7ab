import type { VNode } from "preact";
import { At } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { seeded } from "../../kit/random";
import { raised, type Surface, scatterOn } from "../../kit/surface";
import { countOn, within } from "../../toppings/laying";
import type { ToppingName } from "../../vocabulary/toppings";
import { type DrawnLayer, type ToppingLayer, Toppings, toppingHeight, toppingsOf } from "../layers";

const MOST_PIECES = 260;
/** Other pieces are about as wide as they are high. */
const WIDTHS: Partial<Record<ToppingName, number>> = {
  "demi-poires": 175,
  quenelles: 140,
  fleurs: 105,
  "quartiers de pommes": 105,
  "lamelles de pommes": 78,
  "tronçons de rhubarbe": 72,
  pruneaux: 76,
  noix: 72,
  amandes: 52,
  "écorces d'orange": 50,
  "amandes hachées": 22,
};

function widthOf({ name, height }: ToppingLayer): number {
  return WIDTHS[name] ?? 26 + height * 0.68;
}

type Props = {
  layers: readonly DrawnLayer[];
  surface: Surface;
  /** At 1, the pieces just touch. Above, they pile up. */
  crowding: number;
};

/** The toppings jumbled together. Those that come as a dust fall over the others. */
export function LoosePieces({ layers, surface, crowding }: Props): VNode {
  const toppings = toppingsOf(layers);
  const kinds = toppings.filter(({ Piece, height }, index) => Piece && (height > 0 || index === 0));
  const dusts = toppings.filter((topping) => !kinds.includes(topping));
  if (kinds.length === 0) return <Toppings layers={dusts} surface={surface} />;

  const width = kinds.reduce((sum, kind) => sum + widthOf(kind), 0) / kinds.length;
  const ground = within(surface, width * surface.scale * 0.35);
  const count = countOn(ground, (width * surface.scale) / crowding, 3, MOST_PIECES);
  const random = seeded("jumble");
  return (
    <g>
      {scatterOn(ground, count, width, 0.45).map(({ at, order }, index) => {
        const kind = kinds[Math.floor(random.between(0, kinds.length))];
        if (!kind?.Piece || order >= kind.progress) return null;
        return (
          <At at={at} scale={surface.scale}>
            {kind.height > 15 && <Glow at={[4, 2]} rx={width * 0.62} colour={SHADOW} />}
            <kind.Piece variant={index} />
          </At>
        );
      })}
      <Toppings layers={dusts} surface={raised(ground, toppingHeight(kinds) / 2)} />
    </g>
  );
}
