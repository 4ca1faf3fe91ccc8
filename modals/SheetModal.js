import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/IconButton.js';
import ToastHost from '../components/ToastHost.js';
import Type from '../components/Type.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { RADIUS, SHADOW } from '../theme/shapes.js';

const ORIENTATIONS = ['portrait', 'landscape'];

/** A panel over the app, closed by its button, Back, Escape or a tap outside. `onClosed` runs once it is gone. */
const SheetModal = ({ visible, title, onClose, onClosed, children }) => {
  const colors = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const wasVisible = useRef(false);

  useEffect(() => {
    // Android has no onDismiss, and nothing to wait for.
    if (Platform.OS === 'android' && wasVisible.current && !visible) onClosed?.();
    wasVisible.current = visible;
  }, [visible, onClosed]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {/* Not a pressable: a browser would give it the release of the long press that opened the sheet. */}
        <View
          accessible={false}
          style={[styles.outside, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.panel, { backgroundColor: colors.card, marginTop: top + 20, paddingBottom: bottom }]}
        >
          <View style={styles.head}>
            <Type variant="title" tone="heading" role="heading" style={styles.title}>
              {title}
            </Type>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
        {visible && <ToastHost />}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  // Twice as tall as the screen, so that its edge is not seen sliding in.
  outside: { position: 'absolute', top: '-100%', right: 0, bottom: 0, left: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.modal,
    borderTopRightRadius: RADIUS.modal,
    ...SHADOW,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 10, paddingLeft: 20, paddingRight: 10 },
  title: { flex: 1 },
  content: { paddingHorizontal: 20, paddingTop: 5, paddingBottom: 20, gap: 10 },
});

export default SheetModal;
