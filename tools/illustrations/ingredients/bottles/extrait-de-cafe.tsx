import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";
import { CoffeeBean, CoffeeBeans } from "../other/coffee-bean";

export default bottleOf({
  shape: "phial",
  colour: COLOURS["café noir"],
  ink: "#a8442e",
  emblem: <CoffeeBean at={[4, 10]} turn={-25} scale={1.1} />,
  beside: <CoffeeBeans />,
});
