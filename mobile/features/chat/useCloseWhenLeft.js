import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useChat } from './chatSession';

/**
 * Closes the screen of a room that the member leaves, from wherever they do so. A covered screen
 * closes when it is uncovered. A room that had been left before it was opened stays open.
 */
export function useCloseWhenLeft(roomId, onClose) {
  const isLeft = useStore(useChat().rooms.store, ({ byId }) => byId[roomId]?.left);
  const [wasListed, setWasListed] = useState(false);
  if (isLeft === false && !wasListed) setWasListed(true);
  const isClosing = wasListed && Boolean(isLeft);

  useFocusEffect(
    useCallback(() => {
      if (isClosing) onClose();
    }, [isClosing, onClose]),
  );
  return isClosing;
}
