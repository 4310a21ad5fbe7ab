import { At, stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Gloss, Glow, Shadow } from "../../../kit/light";
import { backToFront } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { coatFill, wallFill, warmed } from "../../../kit/paint";
import { blob, wobble } from "../../../kit/paths";
import { arc, onEllipse, projectAll } from "../../../kit/projection";
import { OrangePeel } from "../../../toppings/fruit/candied-fruit";
import { Raisin } from "../../../toppings/fruit/dried-fruit";
import { Almond } from "../../../toppings/nuts/almond";
import { Hazelnut } from "../../../toppings/nuts/hazelnut";
import { Pistachio } from "../../../toppings/nuts/pistachio";
import { COLOURS } from "../../../vocabulary/colours";

const CHOCOLATE = COLOURS["chocolat noir"];
const RADIUS = 88;

const FRUITS = [
  <Almond at={[0, -8]} shape={1} turn={-18} scale={0.95} />,
  <Raisin at={[0, -6]} shape={2} golden turn={16} scale={1.05} />,
  <Pistachio at={[0, -7]} shape={0} turn={-28} scale={0.95} />,
  <OrangePeel facing={330} scale={0.52} />,
  <Hazelnut at={[0, 5]} shape={1} skinned scale={0.88} />,
];

/** A thin disc of chocolate with one of each fruit, lying on the origin with its shadow. */
export const Mendiant = stamp(({ shape }: { shape: number }) => {
  const disc = blob(projectAll(wobble(circle(RADIUS, 12), 2.5, shape)));
  const fruits = FRUITS.map((art, index) => ({
    art,
    at: onEllipse(45, index * 72 + shape * 100, [0, -9]),
  }));
  return (
    <g>
      <Shadow rx={RADIUS - 6} />
      <path d={disc} fill={wallFill(darken(CHOCOLATE, 0.12))} />
      <path
        d={disc}
        transform="translate(0 -8)scale(0.985)"
        fill={coatFill(warmed(CHOCOLATE, 0.07))}
      />
      <Gloss along={arc(RADIUS - 5, 100, 170, [0, -8])} width={2} opacity={0.6} />
      <Gloss along={arc(RADIUS - 11, 190, 240, [0, -8])} width={2.4} opacity={0.45} />
      {backToFront(fruits).map(({ at, art }) => (
        <At at={at}>
          <Glow at={[3, 2]} rx={32} ry={14} colour={darken(CHOCOLATE, 0.7)} opacity={0.8} />
          {art}
        </At>
      ))}
    </g>
  );
});
