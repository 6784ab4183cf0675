import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;

export interface FlashAction {
  label: string;
  onPress: () => void;
}

export interface FlashContent {
  message: string;
  tone: 'success' | 'error';
  action?: FlashAction;
}

function showFlash(content: FlashContent, duration: number): void {
  showMessage({ ...content, duration });
  const { message, action } = content;
  AccessibilityInfo.announceForAccessibility(action ? `${message}. ${action.label} is available.` : message);
}

export function showSuccess(message: string, action?: FlashAction): void {
  showFlash({ message, tone: 'success', action }, action ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

export function showError(message: string): void {
  showFlash({ message, tone: 'error' }, LONG_DURATION_MS);
}

export function showUndo(message: string, onUndo: () => void): void {
  showSuccess(message, { label: 'Undo', onPress: onUndo });
}
