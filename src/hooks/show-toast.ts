import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 4000;
const UNDO_VISIBILITY_MS = 8000;

export function showToast(message: string, { onUndo }: { onUndo?: () => void } = {}): void {
  Toast.show({
    type: 'success',
    text1: message,
    visibilityTime: onUndo ? UNDO_VISIBILITY_MS : VISIBILITY_MS,
    props: { onUndo },
  });
}

export function showErrorToast(message = "Couldn't save"): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: VISIBILITY_MS });
}
