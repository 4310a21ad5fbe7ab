import { sprinkled } from "./pinch";

export default sprinkled({
  colour: "#fffdf6",
  shade: "#d8c8a4",
  length: 11,
  width: 6.5,
  count: 9,
  spacing: 48,
});
