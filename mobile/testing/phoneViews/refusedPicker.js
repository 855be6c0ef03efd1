const refusal = async () => ({ granted: false, status: 'denied' });
const failure = () => Promise.reject(new Error('Permission refused'));

export const requestCameraPermissionsAsync = refusal;
export const getMediaLibraryPermissionsAsync = refusal;
export const launchImageLibraryAsync = failure;
export const getPendingResultAsync = async () => null;
