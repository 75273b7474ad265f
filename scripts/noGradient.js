// gifted-charts throws at import without a gradient package, though these charts draw no gradient.
// Metro, Vite and Jest each resolve `react-native-linear-gradient` to this file.
export { View as LinearGradient } from 'react-native';
