import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export type ChoiceRole = 'radio' | 'checkbox' | 'tab' | 'toggle';

/** The props that tell assistive technology about a choice and its state. */
export const choiceProps = (role: ChoiceRole, chosen: boolean): object =>
  role === 'radio' || role === 'checkbox'
    ? { role, 'aria-checked': chosen }
    : { role: role === 'tab' ? 'tab' : 'button', 'aria-selected': chosen };

/** Props for controls that must leave the cursor in the text. Phones do that by themselves. */
export const keepsFocus: object = {};

/** Speaks a live region's message on iOS, which has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
