import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence } from "firebase/auth";

/** Keeps the anonymous uid, which is the only key to the synced places, across launches. */
export const authPersistence = getReactNativePersistence(AsyncStorage);
