import sharp from "sharp";
import { buildPerforationPath } from "./stampGeometry";

const SIDE = 240;
const PITCH = SIDE / 12;
const EDGES = {
  top: (distance, depth) => [distance, depth],
  right: (distance, depth) => [SIDE - 1 - depth, distance],
  bottom: (distance, depth) => [distance, SIDE - 1 - depth],
  left: (distance, depth) => [depth, distance]
};

let isPaper;

beforeAll(async () => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <path d="${buildPerforationPath(SIDE)}"/></svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel("alpha").raw().toBuffer();
  isPaper = ([x, y]) => alpha[y * SIDE + x] > 127;
});

describe.each(Object.entries(EDGES))("the %s edge", (_name, getPoint) => {
  test("has a hole at every twelfth, with paper in between", () => {
    const samples = Array.from({ length: 24 }, (_, index) =>
      isPaper(getPoint((index * PITCH) / 2, 1))
    );

    expect(samples).toEqual(Array.from({ length: 24 }, (_, index) => index % 2 === 1));
  });

  test("has holes as deep as 0.27 of the pitch", () => {
    expect([4, 6].map((depth) => isPaper(getPoint(3 * PITCH, depth)))).toEqual([false, true]);
  });
});
