import { sin, times } from "../../kit/maths";
import { wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { COLOURS } from "../../vocabulary/colours";
import { Carton } from "../containers/carton";
import { ingredient } from "../ingredient";

const KERNELS = times(9, (row) => {
  const reach = 10 * sin(35 + row * 12);
  return [-1, 0, 1].map((column) => dot([column * reach, row * 7 - 32], 4.4, 3.2)).join("");
}).join("");

export default ingredient({
  colour: COLOURS.blanc,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <Carton card="#efc84e" ink="#4f7d4a" height={152} powder={COLOURS.blanc}>
      <ellipse cy={-3} rx={14} ry={34} fill="#c98a1c" />
      <path d={KERNELS} fill="#f7cc3c" />
      <path
        d="M2 38C-20 34-18 8-29-10-8-4 0 18 2 38C20 32 18 10 29-6 10 0 0 18-2 38Z"
        fill={wallFill(COLOURS.vert)}
      />
    </Carton>
  ),
});
