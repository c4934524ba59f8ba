export { TodosScreen as default } from "@/components/domain/notes/TodosScreen";
