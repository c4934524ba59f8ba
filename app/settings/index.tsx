export { SettingsScreen as default } from "@/components/domain/settings/SettingsScreen";
