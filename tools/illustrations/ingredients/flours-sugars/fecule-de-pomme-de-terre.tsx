import { ballFill } from "../../kit/paint";
import { specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { Carton } from "../containers/carton";
import { ingredient } from "../ingredient";

const POTATO = "M-30 8C-34-10-14-20 2-21 22-26 34-14 30 2 26 16 8 18-4 21-18 24-28 20-30 8Z";

export default ingredient({
  colour: COLOURS.blanc,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <Carton card="#7fa2c4" ink="#35557c" height={140} powder={COLOURS.blanc}>
      <path d={POTATO} fill={ballFill("#d2a868")} />
      <path d={specks({ rx: 24, ry: 14 }, 8, 1.4)} fill="#86592c" />
    </Carton>
  ),
});
