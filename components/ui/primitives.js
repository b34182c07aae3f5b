export { View as Box, Text as BareText } from 'react-native';
