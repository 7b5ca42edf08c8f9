import { normalizeSearchText } from "./text";

const KM_PER_DEGREE = 111.2;
const MAX_CITY_DISTANCE_KM = 40;
// An approximate position cannot tell apart centers that are closer than this.
const POSITION_ERROR_KM = 1;
const MAX_RESULT_COUNT = 30;
const ASCII_PATTERN = /^[ -~]*$/;

let searchNames = null;

/** Loads on first use. A city is [name, countryCode, latitude, longitude, population], largest first. */
function loadCityData() {
  return require("../assets/data/cities.json");
}

/**
 * Returns the name of the city at `position`, or null. Distance is measured relative to a city's
 * extent, which grows with its population, so a metropolis outranks a slightly closer suburb.
 */
export function findNearestCity(position) {
  const longitudeScale = Math.cos((position.latitude * Math.PI) / 180);
  let nearestName = null;
  let lowestScore = Infinity;
  for (const city of loadCityData().cities) {
    const longitudeDelta = ((city[3] - position.longitude + 540) % 360) - 180;
    const distanceKm =
      KM_PER_DEGREE * Math.hypot(city[2] - position.latitude, longitudeDelta * longitudeScale);
    const score = (distanceKm + POSITION_ERROR_KM) / Math.sqrt(city[4] + 1);
    if (distanceKm <= MAX_CITY_DISTANCE_KM && score < lowestScore) {
      nearestName = city[0];
      lowestScore = score;
    }
  }
  return nearestName;
}

// Unicode normalization is a native call on Hermes, so ASCII names skip it.
function toSearchName(name) {
  const text = ASCII_PATTERN.test(name) ? name.toLowerCase() : normalizeSearchText(name);
  return ` ${text.replaceAll("-", " ").replaceAll(".", "")}`;
}

/** Returns { name, countryName } for the largest cities that have a word starting with `query`. */
export function searchCities(query) {
  const searchTerm = toSearchName(normalizeSearchText(query));
  if (searchTerm.trim() === "") {
    return [];
  }
  const { cities, countryNames } = loadCityData();
  searchNames ??= cities.map((city) => toSearchName(city[0]));
  const results = new Map();
  for (let index = 0; index < cities.length && results.size < MAX_RESULT_COUNT; index += 1) {
    if (searchNames[index].includes(searchTerm)) {
      const [name, countryCode] = cities[index];
      results.set(`${name},${countryCode}`, { name, countryName: countryNames[countryCode] });
    }
  }
  return [...results.values()];
}
