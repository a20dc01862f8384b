import { readReleaseSettings } from "../releaseSettings";

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project-id",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
  EXPO_PUBLIC_FEEDBACK_ADDRESS: "feedback@example.com",
};

afterEach(() => jest.restoreAllMocks());

test("reads the Firebase options and the feedback address from the environment", () => {
  jest.replaceProperty(process, "env", environment);

  expect(readReleaseSettings()).toEqual({
    firebaseOptions: { apiKey: "api-key", projectId: "project-id", appId: "app-id" },
    feedbackAddress: "feedback@example.com",
  });
});

test("names each variable that is missing or blank", () => {
  jest.replaceProperty(process, "env", {
    ...environment,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_FIREBASE_APP_ID: " ",
  });

  expect(readReleaseSettings).toThrow(
    "built without EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.",
  );
});
