export { WordsScreen as default } from "@/components/domain/words/WordsScreen";
