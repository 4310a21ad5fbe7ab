export { MainTabs as default } from "@mitron/app/features/shell/tabs";
