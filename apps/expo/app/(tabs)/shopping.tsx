export { ShoppingScreen as default } from "@mitron/app/features/shopping/screen";
