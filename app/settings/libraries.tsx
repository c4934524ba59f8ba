export { LibrariesScreen as default } from "@/components/domain/settings/LibrariesScreen";
