// A browser has no private folder, so the photo itself is stored with its message.

export const keepUnsentPhoto = (memberId, uri) => uri;

export async function toStoredUri(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

export const fromStoredUri = (memberId, dataUrl) => dataUrl;

export function clearUnsentPhotos() {}
