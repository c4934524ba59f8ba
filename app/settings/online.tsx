export { OnlineScreen as default } from "@/components/domain/online/OnlineScreen";
