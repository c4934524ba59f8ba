export { PeopleScreen as default } from "@/components/domain/speakers/PeopleScreen";
