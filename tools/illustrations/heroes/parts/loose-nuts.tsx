import { At, type Placement, stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { Almond } from "../../toppings/nuts/almond";
import { Hazelnut, HazelnutHalf } from "../../toppings/nuts/hazelnut";

/** Three almonds lying around the origin. */
export const LooseAlmonds = stamp(() => {
  const almonds: Placement[] = [
    { at: [-10, -26], turn: -24 },
    { at: [62, 4], turn: 14 },
    { at: [-22, 22], turn: 168 },
  ];
  return (
    <g>
      {almonds.map(({ at, turn }, shape) => (
        <At at={at} scale={1.15}>
          <Shadow at={[0, 11]} rx={30} ry={12} />
          <Almond shape={shape} turn={turn} />
        </At>
      ))}
    </g>
  );
});

/** Three hazelnuts lying around the origin, one of them split. */
export const LooseHazelnuts = stamp(() => {
  const spots: Point[] = [
    [0, -12],
    [58, 4],
    [12, 36],
  ];
  return (
    <g>
      {spots.map((at, shape) => (
        <At at={at} scale={1.2}>
          <Shadow at={[0, -3]} rx={19} />
          {shape === 2 ? <HazelnutHalf /> : <Hazelnut shape={shape} />}
        </At>
      ))}
    </g>
  );
});
