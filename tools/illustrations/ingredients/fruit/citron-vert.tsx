import { citrusOf } from "./whole-citrus";

export default citrusOf("lime");
