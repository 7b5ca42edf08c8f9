import { buildPostmarkLabels } from "./postmarkGeometry";

const buildCityLabel = (city) => buildPostmarkLabels("2027-03-14", city).city;

test.each(["Pacific/Auckland", "America/Los_Angeles"])("shows the dayDate in %s", (timeZone) => {
  setTimeZone(timeZone);

  expect(buildPostmarkLabels("2027-01-01", null)).toEqual({
    day: "1",
    month: "JAN",
    year: "2027",
    city: null
  });
});

test("shows the city in capitals", () => {
  expect(buildCityLabel("São Paulo").text).toBe("SÃO PAULO");
});

test("shrinks a long city to fit its arc", () => {
  expect(buildCityLabel("Santa Cruz de Tenerife").fontSize).toBeLessThan(
    buildCityLabel("Lisbon").fontSize
  );
});

test("shortens a city that would be too small to read", () => {
  expect(buildCityLabel("Dolores Hidalgo Cuna de la Independencia Nacional").text).toBe(
    "DOLORES HIDALGO CUNA DE LA …"
  );
});
