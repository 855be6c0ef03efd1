import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'bg-disc/60', color: 'link', icon: 'information-circle' },
  success: { fill: 'bg-success-fill', color: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'bg-warning-fill', color: 'warning', icon: 'warning', isUrgent: true },
  danger: { fill: 'bg-danger-fill', color: 'danger', icon: 'alert-circle', isUrgent: true },
};

/** A tinted box with a `title`, a `message` or both. `action` is the props of a Button under them. */
export function Notice({ tone = 'info', icon, title, message, action, className = '' }) {
  const look = TONES[tone];
  useAnnouncement(look.isUrgent && (title ?? message));
  return (
    <View
      role={look.isUrgent ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-xl p-3 ${look.fill} ${className}`}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.color} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" tone={look.color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tone="body">
            {message}
          </Text>
        ) : null}
        {action ? (
          <View className="items-start pt-1">
            <Button compact variant="secondary" {...action} />
          </View>
        ) : null}
      </View>
    </View>
  );
}
