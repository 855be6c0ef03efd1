import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';

/** The tall card that signing in and each step of signing up are drawn on. */
export function FormCard({ icon, title, message, children }) {
  return (
    <Card flush className="gap-4 p-5">
      <View className="mb-1 items-center gap-1.5">
        {icon ? <IconDisc name={icon} size={56} /> : null}
        <Text variant="title" className="mt-1 text-center">
          {title}
        </Text>
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
