export { type MediaSource, mediaFolder } from "./media-source";
export { runServer } from "./server";
