import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TEXT_RULES } from '../../../../contract/limits';
import { checkText } from '../../../../contract/text';
import { IconButton } from '../../../components/IconButton';
import { SendButton } from '../../../components/SendButton';
import { CharacterCounter, FieldError } from '../../../components/TextField';
import { BAR_TEXT_SCALE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { textProblemText } from '../../../services/errorText';
import { haptics } from '../../../services/haptics';
import { useChat } from '../chatSession';
import { sendPhotos } from '../sendPhotos';
import { ComposerInput } from './ComposerInput';
import { createEchoGuard } from './echoGuard';

const RULE = TEXT_RULES.message;

/** It alone follows the draft, so typing redraws nothing else. */
export const Composer = memo(function Composer({ roomId }) {
  const { t } = useTranslation();
  const colors = useColors();
  const chat = useChat();
  const inputRef = useRef(null);
  const [echoGuard] = useState(createEchoGuard);
  const draft = useStore(chat.roomDrafts, (drafts) => drafts[roomId] ?? '');
  const { problem } = checkText(draft, RULE);
  const error = problem === 'empty' ? null : textProblemText(problem, RULE);

  function edit(text) {
    if (!echoGuard.isEcho(text)) chat.roomDrafts.setState({ [roomId]: text });
  }

  function send() {
    // From the store, since a second tap can come before the emptied field has been drawn.
    const typed = chat.roomDrafts.getState()[roomId] ?? '';
    const checked = checkText(typed, RULE);
    if (checked.problem) return;
    chat.roomDrafts.setState({ [roomId]: '' });
    echoGuard.noteSent(typed);
    chat.outbox.sendText(roomId, checked.text);
    haptics.tap();
    inputRef.current?.focus();
  }

  return (
    <>
      {error ? (
        <View className="flex-row justify-between gap-3 px-2">
          <View className="flex-1">
            <FieldError text={error} />
          </View>
          <CharacterCounter text={draft} max={RULE.max} />
        </View>
      ) : null}
      <View
        className={`flex-row items-end rounded-3xl border bg-field px-1 ${error ? 'border-danger' : 'border-line web:focus-within:border-accent'}`}
      >
        <IconButton
          icon="image-outline"
          tone="plain"
          size={44}
          label={t('room.composer.photo')}
          onPress={() => sendPhotos(roomId)}
        />
        <ComposerInput
          ref={inputRef}
          aria-label={t('room.composer.field')}
          aria-invalid={Boolean(error)}
          placeholder={t('room.composer.placeholder')}
          placeholderTextColor={colors.muted}
          className="max-h-32 min-h-11 min-w-0 flex-1 px-1 py-3 text-[16px] leading-[20px] text-title"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          value={draft}
          onChangeText={edit}
          onSend={send}
        />
        <SendButton label={t('room.send')} disabled={Boolean(problem)} onPress={send} />
      </View>
    </>
  );
});
