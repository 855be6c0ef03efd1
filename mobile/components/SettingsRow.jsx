import { Switch, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { haptics } from '../services/haptics';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Row({ icon, label, detail, value, destructive = false, children, ...props }) {
  const frame = destructive ? 'border-danger-line bg-danger-fill' : 'border-transparent bg-card';
  return (
    <Touchable
      label={[label, detail, value].filter(Boolean).join(', ')}
      className={`flex-row items-center gap-3 rounded-2xl border px-4 py-3 ${frame}`}
      {...props}
    >
      <IconDisc name={icon} tone={destructive ? 'danger' : 'accent'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" tone={destructive ? 'danger' : 'title'} className="shrink">
            {label}
          </Text>
          {value ? <Text variant="secondary">{value}</Text> : null}
        </View>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {children}
    </Touchable>
  );
}

/** `detail` is a grey line under the label, and `value` a short text before the chevron. */
export function SettingsRow(props) {
  return (
    <Row {...props}>
      <Icon name="chevron-forward" size={18} tone={props.destructive ? 'danger' : 'muted'} />
    </Row>
  );
}

/** The whole row is the switch; the one drawn at its end only shows the state. */
export function SwitchRow({ value, onValueChange, ...props }) {
  const colors = useColors();

  function toggle() {
    haptics.select();
    onValueChange(!value);
  }

  return (
    <Row role="switch" aria-checked={value} onPress={toggle} {...props}>
      <View aria-hidden inert className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ false: colors.idle, true: colors.accent }}
          thumbColor={colors.onPrimary}
          activeThumbColor={colors.onPrimary}
        />
      </View>
    </Row>
  );
}

export function SettingsGroup({ title, children }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" tone="muted" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
