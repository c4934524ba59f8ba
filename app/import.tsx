export { ImportScreen as default } from "@/components/domain/imports/ImportScreen";
