import { leatheryFruitOf } from "./leathery-fruit";

export default leatheryFruitOf(
  "M-36 0C-36-20-12-27 8-22 24-18 32-12 48-11L66-6 66-2 56 0C54 12 34 10 12 21-12 28-36 20-36 0Z",
  "#c98f44",
);
