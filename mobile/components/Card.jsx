import { View } from 'react-native';

/** `flush` leaves out the padding, for a card whose parts reach its edges. */
export function Card({ flush = false, className = '', ...props }) {
  const inside = flush ? 'overflow-hidden' : 'p-4';
  return <View className={`rounded-2xl bg-card ${inside} ${className}`} {...props} />;
}

/** The grey strip of pills at the foot of a flush card. */
export function CardFooter({ children }) {
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-line bg-field/50 p-4">
      {children}
    </View>
  );
}
