import { begunPyramid } from "./begun-pyramid";

export default begunPyramid({
  isPinned: () => false,
  isPicked: () => false,
  workPoint: [80, -180],
});
