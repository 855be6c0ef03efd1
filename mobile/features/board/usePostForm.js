import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_POST_PHOTOS, TEXT_RULES } from '../../../contract/limits';
import { cleanText } from '../../../contract/text';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { problemWithText } from '../../services/errorText';
import { usePhotoDrafts } from '../photos/usePhotoDrafts';

const idsOf = (photos) => photos.map(({ id }) => id);

/**
 * A new post as a form, with its `photos`. It keeps one clientId through every retry, so a lost
 * reply never publishes twice. `wasOvertaken` says that such a try went out before a later edit.
 */
export function usePostForm({ onPublished }) {
  const { t } = useTranslation();
  const [clientId, setClientId] = useState(randomUUID);
  const [wasOvertaken, setOvertaken] = useState(false);
  const photos = usePhotoDrafts({ context: 'post', max: MAX_POST_PHOTOS });

  function problemWith(typed) {
    const isEmpty = cleanText(typed) === '' && photos.drafts.length === 0;
    return isEmpty ? t('board.nothingToPublish') : problemWithText(typed, TEXT_RULES.post);
  }

  /** The edit stays, as a new post, without the photos that the published one has taken. */
  function startAfter(published) {
    const takenIds = idsOf(published.photos);
    for (const { key, photo } of photos.drafts) {
      if (takenIds.includes(photo?.id)) photos.remove(key);
    }
    setClientId(randomUUID());
    setOvertaken(true);
  }

  const form = useForm({
    initialValues: { text: '' },
    check: ({ text }) => ({ text: problemWith(text) }),
    async send({ text }) {
      const photoIds = await photos.uploadedIds();
      const post = await api.post('/posts', { clientId, text, photoIds });
      appEvents.emit('postPublished', { post });
      const isAsWritten =
        post.text === cleanText(text) && idsOf(post.photos).join() === photoIds.join();
      if (isAsWritten) onPublished();
      else startAfter(post);
    },
  });

  const field = form.textField('text');
  return {
    ...form,
    photos,
    wasOvertaken,
    // Adding a photo answers the complaint that there is nothing to publish.
    textField: { ...field, error: field.error && problemWith(field.value) },
    isChanged: form.isChanged || photos.isChanged,
  };
}
