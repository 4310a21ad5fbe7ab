import { sprinkled } from "./pinch";

// Any coarser or blacker, and they read as pepper.
export default sprinkled({
  colour: "#5a3c20",
  shade: "#c9ae80",
  length: 0.2,
  width: 0.95,
  count: 6,
  spacing: 56,
});
