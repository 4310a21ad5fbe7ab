export { SettingsScreen as default } from "@mitron/app/features/settings/screen";
