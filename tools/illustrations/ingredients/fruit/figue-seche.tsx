import { leatheryFruitOf } from "./leathery-fruit";

export default leatheryFruitOf(
  "M-37 2C-38-16-18-22-6-25L-2-40 6-39 8-25C24-22 38-14 37 2 34 20 16 25-2 24-20 25-36 18-37 2Z",
  "#bd8e58",
);
