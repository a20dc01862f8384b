import { adaptExpoGoLinks } from "../adaptExpoGoLinks";

test.each([
  ["exp://192.0.2.1:8081/--/find?from=home", "evenway://find?from=home"],
  ["exp://192.0.2.1:8081", "exp://192.0.2.1:8081"],
  [null, null],
])("the launch URL %j becomes %j", async (url, expectedUrl) => {
  const links = adaptExpoGoLinks({ getInitialUrl: async () => url });

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});

test("a subscriber receives the converted URL", () => {
  const listener = jest.fn();
  const subscribe = (onUrl) => onUrl("exp://192.0.2.1:8081/--/en-route?to=work");

  adaptExpoGoLinks({ subscribe }).subscribe(listener);

  expect(listener.mock.calls).toEqual([["evenway://en-route?to=work"]]);
});
