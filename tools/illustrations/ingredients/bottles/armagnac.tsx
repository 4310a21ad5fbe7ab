import { bottleOf, ShotGlass } from "../containers/bottle";
import { Grapes } from "./grapes";

const BRANDY = "#9a4616";

export default bottleOf({
  shape: "flask",
  colour: BRANDY,
  ink: "#2f2a2a",
  corked: true,
  emblem: <Grapes colour="#7a4a78" />,
  beside: <ShotGlass colour={BRANDY} />,
});
