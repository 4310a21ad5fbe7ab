import { sprinkled } from "../grains/pinch";

export default sprinkled({
  colour: "#fffdf6",
  shade: "#d9c49c",
  length: 15,
  width: 2.4,
  bend: 4,
  count: 18,
  spacing: 40,
});
