import { BackHandler, TextInput } from 'react-native';

// An input in a sheet calls this when it loses focus, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// As on iOS, there is no back button to listen to. react-native-web would log an error.
BackHandler.addEventListener = () => ({ remove: () => undefined });
