import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { keepForOffline } from './offline';

// Off by default in a browser, where the keyboard could then wander into the hidden tabs.
enableScreens();
keepForOffline();

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
