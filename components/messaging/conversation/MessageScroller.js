// A phone's screen reader orders rows by their place on the screen.
export { ScrollView as MessageScroller } from 'react-native';
