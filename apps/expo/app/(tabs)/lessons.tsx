export { LessonsScreen as default } from "@mitron/app/features/lessons/screen";
