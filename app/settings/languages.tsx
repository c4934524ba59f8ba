export { LanguagesScreen as default } from "@/components/domain/settings/LanguagesScreen";
