const FILL = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

/** In a browser expo-image caches nothing itself, and renders again when a picture has loaded. */
export function Picture({ source, recyclingKey, contentFit, onLoad, onError }) {
  return (
    <img
      // An element that is given a new address shows its old picture until the new one has loaded.
      key={recyclingKey}
      alt=""
      src={source.uri}
      style={{ ...FILL, objectFit: contentFit }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
