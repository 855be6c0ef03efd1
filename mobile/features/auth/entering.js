import { create } from 'zustand';
import { resetAtSignOut } from '../../services/cache/session';
import { checkingLostReply } from '../../services/lostReply';
import { useSession } from '../session/useSession';

/** What Sign-in hands to Forgot password. A route parameter would stay in a browser's history. */
export const useTypedSignIn = resetAtSignOut(create(() => ({ email: '', keepSignedIn: false })));

async function canSignIn(values) {
  try {
    await useSession.getState().signIn(values);
    return true;
  } catch (error) {
    if (error.code === 'wrong_credentials') return false;
    throw error;
  }
}

export const signUp = checkingLostReply(useSession.getState().signUp, canSignIn);
export const resetPassword = checkingLostReply(useSession.getState().resetPassword, canSignIn);
