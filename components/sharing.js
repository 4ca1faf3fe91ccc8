import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showToast } from './toasts.js';

export const copyText = async (text, confirmation = 'Copied') => {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? confirmation : "Couldn't copy");
};

export const shareText = async (message) => {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports the user's own cancelling as an AbortError.
    if (error.name !== 'AbortError')
      await copyText(message, 'Sharing is not available here, so it was copied');
  }
};
