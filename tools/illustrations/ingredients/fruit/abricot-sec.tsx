import { leatheryFruitOf } from "./leathery-fruit";

export default leatheryFruitOf(
  "M-36 0C-36-18-16-25 2-24 22-25 37-14 36 2 34 18 16 24-2 23-20 24-36 16-36 0Z",
  "#ee9224",
);
