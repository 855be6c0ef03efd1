import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of a group of choices; with `opensChoices` it is a button that shows the current one. */
export function Chip({ label, selected = false, opensChoices = false, ...props }) {
  const semantics = opensChoices ? {} : { role: 'radio', 'aria-checked': selected };
  const frame = selected ? 'border-accent bg-chosen' : 'border-line bg-card';
  const tone = selected ? 'link' : 'body';
  return (
    <Touchable
      label={label}
      className="justify-center rounded-full py-0.5"
      {...semantics}
      {...props}
    >
      <View className={`flex-row items-center gap-1 rounded-full border px-3 py-2 ${frame}`}>
        <Text capped variant="label" tone={tone}>
          {label}
        </Text>
        {opensChoices ? <Icon name="chevron-down" size={14} tone={tone} /> : null}
      </View>
    </Touchable>
  );
}
