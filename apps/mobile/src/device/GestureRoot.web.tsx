// No screen needs the gesture library in a browser, and it is large.
export { View as GestureRoot } from 'react-native';
