import { sprinkled } from "./pinch";

export default sprinkled({
  colour: "#33200f",
  shade: "#5c4024",
  length: 0.6,
  width: 1.7,
  count: 7,
  spacing: 56,
});
