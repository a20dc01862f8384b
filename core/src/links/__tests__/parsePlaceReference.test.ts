import { parsePlaceReference } from "../parsePlaceReference";

test.each(["home", "Home.", " HOME ", "my home", "at home", "My house!", "“home”"])(
  "%j is Home",
  (value) => expect(parsePlaceReference(value)).toEqual({ kind: "saved", id: "home" }),
);

test.each(["work", "my work", "to work", "The office.", "my work address"])("%j is Work", (value) =>
  expect(parsePlaceReference(value)).toEqual({ kind: "saved", id: "work" }),
);

test.each(["current", "my current location", "My  location.", "here", "where I am"])(
  "%j is the current location",
  (value) => expect(parsePlaceReference(value)).toEqual({ kind: "current" }),
);

test.each(["Homerton", "Home Park", "Mansion House", "Post office", "The Shard", "constructor"])(
  "%j is text, because a keyword must be the whole value",
  (text) => expect(parsePlaceReference(text)).toEqual({ kind: "text", text }),
);

test("text loses its outer punctuation and repeated spaces, and keeps the rest", () => {
  expect(parsePlaceReference("  King’s   Cross St. Pancras. ")).toEqual({
    kind: "text",
    text: "King’s Cross St. Pancras",
  });
});

test.each(["51.5074,-0.1278", "51.5074, -0.1278", "+51.5074,-0.1278"])(
  "%j is a pair of coordinates",
  (value) =>
    expect(parsePlaceReference(value)).toEqual({
      kind: "coordinates",
      coordinates: { lat: 51.5074, lon: -0.1278 },
    }),
);

test.each(["91,0", "51,181", "51.5,", "1e1,0"])("%j is not a pair of coordinates", (value) => {
  expect(parsePlaceReference(value).kind).toBe("text");
});

test.each([undefined, "", "  ", "."])("%j is missing", (value) => {
  expect(parsePlaceReference(value)).toEqual({ kind: "missing" });
});
