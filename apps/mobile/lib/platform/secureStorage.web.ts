// A browser has no keychain. The token is kept in the origin's localStorage.
export { default as secureStorage } from "@react-native-async-storage/async-storage";
