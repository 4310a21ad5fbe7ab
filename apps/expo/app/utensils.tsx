export { UtensilsScreen as default } from "@mitron/app/features/lessons/utensils-screen";
