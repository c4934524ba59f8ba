export { InterpreterScreen as default } from "@/components/domain/interpreter/InterpreterScreen";
