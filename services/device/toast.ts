import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'warning';

const VISIBILITY_MS: Record<ToastKind, number> = { success: 2500, error: 5000, warning: 5000 };

export function showToast(kind: ToastKind, message: string, onPress?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: VISIBILITY_MS[kind],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
