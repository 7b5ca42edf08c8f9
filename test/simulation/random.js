import { createHash } from "node:crypto";

/** A pseudorandom source whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawHex() {
    drawCount += 1;
    return createHash("md5").update(`${seed}/${drawCount}`).digest("hex");
  }

  const drawFraction = () => parseInt(drawHex().slice(0, 12), 16) / 16 ** 12;
  const drawInteger = (bound) => Math.floor(drawFraction() * bound);

  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawId: () => drawHex().replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
    /** Returns undefined if `items` is empty. */
    pickItem: (items) => items[drawInteger(items.length)],

    /** `weightedItems` is an array of [weight, item]. */
    pickWeighted(weightedItems) {
      let remainder = drawFraction() * weightedItems.reduce((sum, [weight]) => sum + weight, 0);
      return weightedItems.find(([weight]) => (remainder -= weight) < 0)[1];
    }
  };
}
