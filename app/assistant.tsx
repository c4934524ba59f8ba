export { AssistantScreen as default } from "@/components/domain/assistant/AssistantScreen";
