import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CentredText } from '../../components/CentredText';
import { IconDisc } from '../../components/Icon';

/** The tall card that signing in and each step of signing up are drawn on. */
export function FormCard({ icon, title, message, children }) {
  return (
    <Card flush className="gap-4 p-5">
      <View className="mb-1 items-center gap-1.5">
        {icon ? <IconDisc name={icon} size={56} /> : null}
        <CentredText variant="title" className="mt-1">
          {title}
        </CentredText>
        <CentredText variant="secondary">{message}</CentredText>
      </View>
      {children}
    </Card>
  );
}
