import { findNearestCity, searchCities } from "./cities";

describe("findNearestCity", () => {
  test.each([
    ["the Eiffel Tower", 48.8584, 2.2945, "Paris"],
    ["Times Square", 40.758, -73.9855, "New York City"],
    ["Big Ben", 51.5007, -0.1246, "London"],
    ["Shibuya Crossing", 35.6595, 139.7005, "Tokyo"],
    ["the Sydney Opera House", -33.8568, 151.2153, "Sydney"],
    ["the Palace of Versailles", 48.8049, 2.1204, "Versailles"],
    ["the middle of the Atlantic", 30, -40, null]
  ])("at %s", (_landmark, latitude, longitude, expected) => {
    expect(findNearestCity({ latitude, longitude })).toBe(expected);
  });
});

describe("searchCities", () => {
  test.each([
    [" SAO PAULO ", "São Paulo"],
    ["zürich", "Zürich"],
    ["lodz", "Łódź"],
    ["saint etienne", "Saint-Étienne"],
    ["st louis", "St. Louis"],
    ["york", "New York City"]
  ])("finds %j", (query, expected) => {
    expect(searchCities(query)[0].name).toBe(expected);
  });

  test("lists the largest city of a name first", () => {
    expect(searchCities("paris")[0]).toEqual({ name: "Paris", countryName: "France" });
  });

  test.each(["", " ", "%", ".*"])("finds nothing for %j", (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});
