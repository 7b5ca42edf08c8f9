export function createTestBiometrics() {
  return { getMethod: jest.fn(async () => "faceId"), authenticate: jest.fn(async () => true) };
}
