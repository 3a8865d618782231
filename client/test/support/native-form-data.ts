import NativeFormData from 'react-native/Libraries/Network/FormData';

// Import this before the app: axios notes the global class as it loads.
globalThis.FormData = NativeFormData;
