const FILL = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

/** In a browser expo-image caches nothing itself, and renders again when a picture has loaded. */
export function Picture({ source, contentFit, onLoad, onError }) {
  return (
    <img
      alt=""
      src={source.uri}
      style={{ ...FILL, objectFit: contentFit }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
