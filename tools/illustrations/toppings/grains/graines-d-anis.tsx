import { sprinkled } from "./pinch";

export default sprinkled({
  colour: "#a8945c",
  shade: "#64502c",
  length: 9,
  width: 3.4,
  bend: 2,
  count: 5,
  spacing: 62,
});
