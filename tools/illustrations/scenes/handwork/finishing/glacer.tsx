export { default } from "../../mixing/verser";
