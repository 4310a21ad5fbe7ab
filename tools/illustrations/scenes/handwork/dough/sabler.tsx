import { add } from "../../../kit/maths";
import type { Scene } from "../../scene";
import { Bench, bodyColour, onBench } from "../bench";
import { BothHands } from "../hands";
import { Shower } from "../shower";

export default {
  usualPlaces: { none: "cul-de-poule" },
  draw: (props) => {
    const { art, top } = onBench(props);
    const colour = bodyColour(props);
    const left = add(top.at, [-105, -105]);
    const right = add(top.at, [105, -125]);
    return (
      <Bench {...props}>
        {art}
        {[left, right].map((from) => (
          <Shower
            from={from}
            to={[from[0], top.at[1] + 10]}
            spread={60}
            colour={colour}
            grain={5}
            count={46}
          />
        ))}
        <BothHands pose="pinch" left={left} right={right} turn={4} />
      </Bench>
    );
  },
} satisfies Scene;
