export { RecipesScreen as default } from "@mitron/app/features/home/screen";
