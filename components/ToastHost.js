import { useEffect, useId, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, SHADOW, TOUCH_TARGET } from '../theme/shapes.js';
import Tappable from './Tappable.js';
import Type from './Type.js';
import { dismissToast, hostToasts, subscribeToToasts, toastState } from './toasts.js';

const MAX_SHOWN = 3;
const ABOVE_TAB_BAR = 70;

const ToastHost = () => {
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  const host = useId();
  const { toasts, hosts } = useSyncExternalStore(subscribeToToasts, toastState);
  const shown = hosts.at(-1) === host ? toasts.slice(-MAX_SHOWN) : [];
  const newest = shown.at(-1);

  useEffect(() => hostToasts(host), [host]);
  useEffect(() => {
    if (newest) AccessibilityInfo.announceForAccessibility(newest.text);
  }, [newest]);

  return (
    <View style={[styles.stack, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {shown.map(({ id, text, action }) => (
        <View key={id} role="alert" style={[styles.toast, { backgroundColor: colors.selected }]}>
          <Type tone="onSelected" style={styles.text}>
            {text}
          </Type>
          {action && (
            <Tappable
              label={action.title}
              onPress={() => {
                dismissToast(id);
                action.onPress();
              }}
            >
              <Type variant="strong" tone="onSelected">
                {action.title}
              </Type>
            </Tappable>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 15,
    borderRadius: RADIUS.card,
    ...SHADOW,
  },
  text: { flexShrink: 1 },
});

export default ToastHost;
