import { begunPyramid } from "./begun-pyramid";

export default begunPyramid({
  isPinned: ({ row }) => row === 0,
  isPicked: () => false,
  workPoint: [140, 30],
});
