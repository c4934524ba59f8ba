export { AboutScreen as default } from "@/components/domain/settings/AboutScreen";
