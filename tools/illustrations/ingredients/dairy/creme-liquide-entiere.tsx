import { Jug } from "../containers/jug";
import { ingredient } from "../ingredient";

const CREAM = "#fdf6e2";

export default ingredient({
  colour: CREAM,
  stature: "tall",
  falls: "liquid",
  Portion: ({ palette }) => <Jug colour={palette.enamel} sauce={CREAM} />,
});
