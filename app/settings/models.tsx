export { ModelsScreen as default } from "@/components/domain/models/ModelsScreen";
