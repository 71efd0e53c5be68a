// A browser has no keychain, so the trial keeps its keys with the rest of its data.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
