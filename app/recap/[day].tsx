export { RecapScreen as default } from "@/components/domain/recap/RecapScreen";
