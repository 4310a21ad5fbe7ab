import { begunPyramid } from "./begun-pyramid";

export default begunPyramid({
  isPinned: ({ row }) => row <= 1,
  isPicked: ({ row }) => row === 2,
  workPoint: [130, -56],
});
