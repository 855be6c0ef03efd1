import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A large choice. Tiles go inside a view with the role "radiogroup" and a label. */
export function ChoiceTile({ label, icon, selected, ...props }) {
  const frame = selected ? 'border-accent bg-chosen' : 'border-line bg-card';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={selected}
      className={`flex-row items-center justify-center gap-2 rounded-xl border px-1 py-3 ${frame}`}
      {...props}
    >
      {icon ? <Icon name={icon} tone={selected ? 'accent' : 'muted'} /> : null}
      <Text variant="strong" tone={selected ? 'link' : 'body'} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
