import { View } from 'react-native';

/** Covers the photo that it follows, with a bar filled to `share`, from 0 to 1. */
export function UploadProgress({ label, share = 0 }) {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute inset-0 justify-end bg-scrim/30 p-3"
    >
      <View className="h-1.5 overflow-hidden rounded-full bg-on-scrim/40">
        <View className="h-full bg-on-scrim" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
