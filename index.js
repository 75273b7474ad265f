import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { remindInBackground } from './src/api/device/reminder/background';
import { createJournal } from './src/api/journal/journal';

const journal = createJournal();
remindInBackground(journal);

AppRegistry.registerComponent(name, () => () => <App journal={journal} />);
