import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_POST_PHOTOS, TEXT_RULES } from '../../../contract/limits';
import { cleanText } from '../../../contract/text';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { problemWithText } from '../../services/errorText';
import { usePhotoDrafts } from '../photos/usePhotoDrafts';
import { usePhotoForm } from '../photos/usePhotoForm';
import { offerToComeBack } from '../session/offerToComeBack';

const idsOf = (photos) => photos.map(({ id }) => id);

/**
 * A new post as a form, with its `photos`. It starts from the `kept` draft, and gives each change
 * to `keep`. One clientId serves every retry, also after the app was closed, so a lost reply never
 * publishes twice. `wasOvertaken` says that such a try went out before a later edit.
 */
export function usePostForm({ memberId, kept, keep, onPublished }) {
  const { t } = useTranslation();
  const [clientId, setClientId] = useState(() => kept?.clientId ?? randomUUID());
  const [wasOvertaken, setOvertaken] = useState(false);
  const photos = usePhotoDrafts({
    memberId,
    context: 'post',
    max: MAX_POST_PHOTOS,
    savedPhotos: kept?.photos,
  });
  const isEmpty = (typed) => cleanText(typed) === '' && photos.drafts.length === 0;

  function problemWith(typed) {
    return isEmpty(typed) ? t('board.nothingToPublish') : problemWithText(typed, TEXT_RULES.post);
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

  async function publish(content) {
    try {
      return await api.post('/posts', { clientId, ...content });
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      // An earlier try went out, and the member has deleted it since.
      const unusedId = randomUUID();
      setClientId(unusedId);
      return api.post('/posts', { clientId: unusedId, ...content });
    }
  }

  const form = usePhotoForm({
    photos,
    initialValues: { text: kept?.text ?? '' },
    check: ({ text }) => ({ text: problemWith(text) }),
    async send({ text }, photoIds) {
      if (!(await offerToComeBack())) return;
      const post = await publish({ text, photoIds });
      appEvents.emit('postPublished', { post });
      const isAsWritten =
        post.text === cleanText(text) && idsOf(post.photos).join() === photoIds.join();
      if (!isAsWritten) return startAfter(post);
      keep(null);
      onPublished();
    },
  });

  const { text } = form.values;
  const { drafts } = photos;
  useEffect(() => {
    const uploaded = drafts.flatMap(({ photo }) => photo ?? []);
    keep(text || uploaded.length > 0 ? { clientId, text, photos: uploaded } : null);
  }, [keep, clientId, text, drafts]);

  const field = form.textField('text');
  // Adding a photo answers the complaint that there is nothing to publish.
  const isAnswered = field.error === t('board.nothingToPublish') && !isEmpty(text);
  return {
    ...form,
    wasOvertaken,
    textField: { ...field, error: isAnswered ? null : field.error },
    isEmpty: isEmpty(text),
  };
}
