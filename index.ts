import "expo-router/entry";

import { launchDiary } from "@/stores";

// Android starts background tasks without a screen. The root layout shows a failure, when there is one to see.
launchDiary().catch(() => {});
