/** A browser caches pictures and sends its cookie by itself, so the first load does without expo-image. */
export { Image as default } from 'react-native';
