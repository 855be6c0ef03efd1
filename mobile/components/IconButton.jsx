import { IconDisc } from './Icon';
import { Touchable } from './Touchable';

/** An icon disc to press. However small the disc is drawn, its target is 44 points. */
export function IconButton({ icon, tone, size, disabled, className = '', ...props }) {
  return (
    <Touchable
      disabled={disabled}
      className={`items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <IconDisc name={icon} size={size} tone={disabled ? 'idle' : tone} />
    </Touchable>
  );
}
