export { SearchScreen as default } from "@/components/domain/search/SearchScreen";
