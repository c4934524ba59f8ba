export { HealthScreen as default } from "@/components/domain/health/HealthScreen";
