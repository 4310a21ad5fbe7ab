import { begunPyramid } from "./begun-pyramid";

export default begunPyramid({
  isPinned: ({ row, angle }) => row === 0 && angle === 90,
  isPicked: ({ row, angle }) => row === 0 && angle > 90,
  workPoint: [-20, 66],
});
