import { BackHandler } from 'react-native';

// A browser has no such button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });
