import { api } from '../api';
import { readPhotoBytes } from './photoFiles';

/**
 * Uploads a picked photo for a 'profile', 'post' or 'chat', and gives the server's Photo.
 * `onProgress` gets a share from 0 to 1. The file stays, for a preview or a retry.
 */
export async function uploadPhoto({ uri, context, onProgress }) {
  return api.postJpeg(`/photos?context=${context}`, await readPhotoBytes(uri), onProgress);
}
