import { findNearestCity } from "../../utils/cities";

const POSITION_TIMEOUT_MS = 3000;

/** Resolves to the current city, or to null without permission or a timely fix. Never prompts. */
export function findCurrentCity(location) {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .hasPermission()
      .then(async (isGranted) => (isGranted ? findNearestCity(await location.getPosition()) : null))
      .catch(() => null)
      .then((city) => {
        clearTimeout(timeout);
        resolve(city);
      });
  });
}
