import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { checkText, countCharacters } from '../../contract/text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { textProblemText } from '../services/errorText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Being short is no fault while someone is still typing; the form says so when it is sent. */
const PROBLEMS_OF_UNFINISHED_TEXT = ['empty', 'too_short'];

function problemWhileTyping(value, rule) {
  const { problem } = checkText(value, rule);
  return PROBLEMS_OF_UNFINISHED_TEXT.includes(problem) ? null : textProblemText(problem, rule);
}

/**
 * With `rule`, one of the contract's TEXT_RULES, it counts characters and shows at once when
 * there are too many. It never cuts or rewrites text, which would break a Hangul syllable
 * that is still being composed. Other props, `ref` too, go to the TextInput.
 */
export function TextField({
  label,
  hideLabel = false,
  value,
  rule,
  error,
  hint,
  icon,
  password = false,
  multiline = false,
  className = '',
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const shownError = error || (rule && problemWhileTyping(value, rule));
  const calmBorder = isFocused ? 'border-accent' : 'border-line';

  return (
    <View className={`gap-1.5 ${className}`}>
      {hideLabel ? null : <Text variant="label">{label}</Text>}
      <View
        className={`flex-row items-center rounded-lg border bg-field pl-3 ${shownError ? 'border-danger' : calmBorder}`}
      >
        {icon ? <Icon name={icon} size={20} tone="muted" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(shownError)}
          value={value}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.muted}
          className={`min-w-0 flex-1 py-3 pr-3 text-[16px] text-title web:outline-none ${icon ? 'pl-2' : 'pl-0'} ${multiline ? 'max-h-60 min-h-28 web:[field-sizing:content]' : 'min-h-12'}`}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...(password && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {password ? (
          <IconButton
            repeatable
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            tone="plain"
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        ) : null}
      </View>
      {shownError || hint || rule ? (
        <View className="flex-row flex-wrap justify-end gap-x-3">
          <View className="shrink grow basis-44">
            <FieldError text={shownError} />
            {hint && !shownError ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          {rule ? <CharacterCounter text={value} max={rule.max} /> : null}
        </View>
      ) : null}
    </View>
  );
}

/** The error under a field or a group of choices; nothing when there is no `text`. */
export function FieldError({ text }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger">
      {text}
    </Text>
  );
}

export function CharacterCounter({ text, max }) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return (
    <Text
      variant="secondary"
      tone={used > max ? 'danger' : 'muted'}
      accessibilityHint={t('common.characterCount', { used, max })}
    >
      {`${used}/${max}`}
    </Text>
  );
}
