import { classifyTflResponse } from "../createTflClient";

const THROTTLING_TEXT = '{"message":"Rate limit is exceeded. Try again in 7 seconds."}';

test.each([
  [429, THROTTLING_TEXT, "providerFailed", 7000],
  [420, "", "providerFailed", null],
  [503, "<html>", "providerFailed", null],
  [404, "<html>Not found</html>", "providerFailed", null],
  [429, "Invalid app_key is provided.", "providerRejected", null],
  [403, "error code: 1010", "providerRejected", null],
])("status %i with %j is %s", (status, text, code, retryAfterMs) => {
  expect(() => classifyTflResponse({ status, text, body: undefined, retryAfterMs: null })).toThrow(
    expect.objectContaining({ code, retryAfterMs }),
  );
});

test.each([300, 400, 404])("status %i with a JSON body is a refusal", (status) => {
  const result = classifyTflResponse({ status, text: "{}", body: {}, retryAfterMs: null });
  expect(result).toEqual({ isRefused: true, status });
});
