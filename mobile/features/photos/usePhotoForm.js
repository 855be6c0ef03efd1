import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { showFailure } from '../../components/overlays/Toast';
import { useForm } from '../../hooks/useForm';

/**
 * `useForm` for a form with `photos`, from `usePhotoDrafts`. Submitting first waits for the uploads,
 * and then calls `send(values, photoIds)` with the form as it is by then. Going back during that
 * wait calls it off. `isSending` is true once the request has left, when nothing can be changed.
 */
export function usePhotoForm({ photos, send, ...options }) {
  const navigation = useNavigation();
  const [isWaiting, setWaiting] = useState(false);
  const currentWait = useRef(null);
  const hasLostUpload = useRef(false);

  const form = useForm({
    ...options,
    async send(values) {
      const photoIds = photos.uploadedIds();
      try {
        await send(values, photoIds);
      } catch (error) {
        if (!navigation.isFocused()) showFailure(error);
        const found = error.field === 'photoIds' && (await photos.findLost());
        if (!found) throw error;
        hasLostUpload.current = found === 'uploadAgain';
      }
    },
  });
  const latestForm = useRef(form);
  useLayoutEffect(() => {
    latestForm.current = form;
  });

  useEffect(() => {
    function callOff() {
      currentWait.current = null;
      setWaiting(false);
    }
    const stopListening = navigation.addListener('beforeRemove', callOff);
    return () => {
      stopListening();
      callOff();
    };
  }, [navigation]);

  async function uploadAndSend() {
    const wait = {};
    currentWait.current = wait;
    setWaiting(true);
    await photos.finishUploads();
    if (currentWait.current !== wait) return;
    currentWait.current = null;
    setWaiting(false);
    await latestForm.current.submit();
  }

  async function submit() {
    if (currentWait.current) return;
    const hasProblems = Object.values(options.check(form.values)).some(Boolean);
    hasLostUpload.current = false;
    await (hasProblems ? form.submit() : uploadAndSend());
    if (hasLostUpload.current && navigation.isFocused()) await uploadAndSend();
  }

  return { ...form, photos, submit, isSending: form.isBusy, isBusy: isWaiting || form.isBusy };
}
