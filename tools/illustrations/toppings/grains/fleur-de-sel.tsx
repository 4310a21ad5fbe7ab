import { sprinkled } from "./pinch";

export default sprinkled({
  colour: "#ffffff",
  shade: "#c2b4a4",
  length: 3,
  width: 3.6,
  bend: 3,
  count: 6,
  spacing: 120,
});
