// Paths are relative to the document directory, whose location changes when iOS updates the app.

export function buildDiaryDirectoryPath(userId) {
  return `diaries/${userId}`;
}

/** A stamp's photo never changes, so its paths depend only on the two ids. */
export function buildPhotoPaths(userId, stampId) {
  const diaryDirectory = buildDiaryDirectoryPath(userId);
  return {
    photoLocalUri: `${diaryDirectory}/photos/${stampId}.jpg`,
    thumbnailLocalUri: `${diaryDirectory}/thumbnails/${stampId}.jpg`
  };
}
