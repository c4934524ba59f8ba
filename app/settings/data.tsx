export { DataScreen as default } from "@/components/domain/archive/DataScreen";
