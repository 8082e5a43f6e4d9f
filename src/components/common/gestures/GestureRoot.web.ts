/** In a browser each gesture listens on its own element, and needs no root. */
export { View as default } from 'react-native';
