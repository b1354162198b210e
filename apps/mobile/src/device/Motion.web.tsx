// A browser does without these touches, because the animation library would add much to its first script.
export { View as PopIn, View as Unfold } from 'react-native';
