export { HomeTab as default } from "@mitron/app/features/home/screen";
