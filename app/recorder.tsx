export { RecorderScreen as default } from "@/components/domain/recorder/RecorderScreen";
