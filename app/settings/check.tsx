export { DeviceCheckScreen as default } from "@/components/domain/device-check/DeviceCheckScreen";
