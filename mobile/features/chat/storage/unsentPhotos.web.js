// A browser has no private folder, so the photo itself is stored with its message.

export const keepUnsentPhoto = (memberId, uri) => uri;

export async function toStoredPhoto(photo) {
  const blob = await (await fetch(photo.uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ ...photo, uri: reader.result });
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

export const fromStoredPhoto = (memberId, photo) => photo;

export async function migrateUnsentPhotos() {}

export function clearUnsentPhotos() {}
