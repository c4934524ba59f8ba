export { OnboardingScreen as default } from "@/components/domain/onboarding/OnboardingScreen";
