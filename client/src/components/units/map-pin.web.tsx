// react-native-maps cannot load in a browser, and the web app takes no tiles from a hosted service.
export { Place as MapPin } from './place';
