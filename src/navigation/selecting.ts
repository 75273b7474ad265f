import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { isSelecting, SELECTING } from '../screens/routes';

/**
 * Makes selecting an entry in the tabs' history, as React Navigation does for an open drawer. Back
 * then ends it, on Android and in a browser alike.
 */
export const withSelecting = <State extends NavigationState, Action extends NavigationAction>(
  tabs: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    const { history = [] } = state;
    if (action.type === SELECTING.type) {
      return isSelecting(state) ? state : { ...state, history: [...history, SELECTING] };
    }
    if (action.type === 'GO_BACK' && isSelecting(state)) {
      return { ...state, history: history.slice(0, -1) };
    }
    return tabs.getStateForAction(state, action, options);
  },
});
