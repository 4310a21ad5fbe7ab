import { ballFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { LABEL_PAPER } from "../containers/label";
import { Sachets } from "../containers/sachet";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.blanc,
  stature: "low",
  falls: "powder",
  Portion: () => (
    <Sachets paper="#eeb0b4" ink="#a83a4c" powder={COLOURS.blanc}>
      <path d="M-25 0C-30-28 30-28 25 0Z" fill={ballFill(COLOURS.doré)} />
      <path d="M-23 0h46l-6 22h-34Z" fill="#a83a4c" />
      <path d="M-12 3l2 16M0 3v16M12 3l-2 16" stroke={LABEL_PAPER} stroke-width={1.5} />
    </Sachets>
  ),
});
