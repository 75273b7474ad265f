import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createJournal } from './src/api/journal/journal';
import { remindInBackground } from './src/api/device/reminder/background';

const journal = createJournal();
remindInBackground(journal);

AppRegistry.registerComponent(name, () => () => <App journal={journal} />);
