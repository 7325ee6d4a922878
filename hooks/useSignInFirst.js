import { router } from 'expo-router';
import { useState } from 'react';
import { useSession } from '../context/SessionContext';

/** Takes a guest to Sign in on the way to sending something. They come back with it still unsent. */
export function useSignInFirst() {
  const { user } = useSession();
  const [wasAsked, setAsked] = useState(false);
  return {
    isBack: wasAsked && user !== null,
    /** Gives false, and opens Sign in, for a guest. */
    maySend() {
      setAsked(!user);
      if (!user) router.navigate('/screens/sign-in');
      return user !== null;
    },
  };
}
