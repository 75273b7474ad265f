// The library moves a portal's native views into the host of that name, and leaves React's tree
// as it is. So here the children stay put too, and the names tell where they would be seen.
import { View } from 'react-native';

export const PortalProvider = ({ children }) => children;
export const Portal = props => <View testID="portal" {...props} />;
export const PortalHost = props => <View testID="portal-host" {...props} />;
