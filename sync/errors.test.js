import { isRequestRefused } from "./errors";

test.each([404, 413, 415])("status %i refuses one request", (status) => {
  expect(isRequestRefused({ status })).toBe(true);
});

test.each([401, 403, 408, 429, 503])("status %i would repeat for the next request", (status) => {
  expect(isRequestRefused({ status })).toBe(false);
});
