import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TEXT_RULES } from '../../../../contract/limits';
import { checkText } from '../../../../contract/text';
import { IconButton } from '../../../components/IconButton';
import { CharacterCounter, FieldError } from '../../../components/TextField';
import { BAR_TEXT_SCALE } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { textProblemText } from '../../../services/errorText';
import { haptics } from '../../../services/haptics';
import { discardPhotoFile } from '../../../services/photos/photoFiles';
import { choosePhotos } from '../../photos/choosePhotos';
import { currentChat, useChat } from '../chatSession';
import { ComposerInput } from './ComposerInput';
import { createEchoGuard } from './echoGuard';

const RULE = TEXT_RULES.message;
const PHOTOS_AT_ONCE = 10;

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

  async function sendPhotos() {
    const photos = await choosePhotos({ limit: PHOTOS_AT_ONCE });
    const isSameSession = currentChat() === chat;
    for (const photo of photos) {
      if (isSameSession) chat.outbox.sendPhoto(roomId, photo);
      else discardPhotoFile(photo.uri);
    }
    if (photos.length > 0) haptics.tap();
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
          onPress={sendPhotos}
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
        <IconButton
          icon="send"
          tone="primary"
          size={36}
          label={t('room.send')}
          disabled={Boolean(problem)}
          onPress={send}
        />
      </View>
    </>
  );
});
