export { default as deviceStorage } from '@react-native-async-storage/async-storage';

/** A phone keeps an app's storage unasked. */
export function askToKeepStorage(): void {}
