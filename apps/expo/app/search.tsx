export { SearchScreen as default } from "@mitron/app/features/search/screen";
