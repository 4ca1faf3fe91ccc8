import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back and a keyboard's Escape, for a panel that is not a system modal. */
export const useDismissKeys = (onDismiss) =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') {
        const onKey = ({ key }) => key === 'Escape' && onDismiss();
        document.addEventListener('keydown', onKey);
        return () => document.removeEventListener('keydown', onKey);
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }, [onDismiss]),
  );
