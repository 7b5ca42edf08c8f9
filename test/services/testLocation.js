/** A phone in Lisbon whose user grants the permission when asked. */
export function createTestLocation() {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    getPosition: jest.fn(async () => ({ latitude: 38.7139, longitude: -9.1334 }))
  };
}
