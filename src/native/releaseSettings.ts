import { z } from "zod";

const settingSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: settingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settingSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: settingSchema,
  EXPO_PUBLIC_FEEDBACK_ADDRESS: settingSchema,
});

/** Reads the settings that Expo inlines at build time. Throws if one is missing or blank. */
export function readReleaseSettings() {
  // Expo replaces only literal `process.env.NAME` expressions, so each variable is spelled out.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY as unknown,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID as unknown,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID as unknown,
    EXPO_PUBLIC_FEEDBACK_ADDRESS: process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS as unknown,
  });
  if (error) {
    const variableNames = error.issues.flatMap((issue) => issue.path).join(", ");
    throw new Error(`The bundle was built without ${variableNames}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    feedbackAddress: data.EXPO_PUBLIC_FEEDBACK_ADDRESS,
  };
}
