import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import type { Journal } from '../src/api/journal/journal';

// Off by default in a browser, where the keyboard could then wander into the hidden tabs.
enableScreens();

export const mount = (journal: Journal): void =>
  createRoot(document.getElementById('root') as HTMLElement).render(<App journal={journal} />);
