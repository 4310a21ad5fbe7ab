import { potOf } from "./pot";

export default potOf({
  radius: 350,
  footRadius: 322,
  height: 120,
  inside: "#9a9ea4",
  outside: "#8a8f96",
});
