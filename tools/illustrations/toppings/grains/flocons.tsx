import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { ellipse } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";

const OAT = "#ecd7a8";

const RolledOat = stamp(({ shape }: { shape: number }) => {
  const outline = blob(wobble(ellipse(15, 8, 9), 1.3, shape));
  return (
    <g>
      <path d={outline} transform="translate(1 2.4)" fill={darken(OAT, 0.5)} fill-opacity={0.6} />
      <path d={outline} fill={topFill(darken(OAT, shape * 0.03))} />
      <path d="M-13 0Q0-3 13 0 0 0.5-13 0Z" fill={darken(OAT, 0.36)} />
    </g>
  );
});

export default strewn({
  colour: OAT,
  height: 6,
  radius: 15,
  spacing: 34,
  stain: null,
  Piece: ({ variant }) => <RolledOat shape={shapeOf(variant)} turn={leanOf(variant)} />,
});
