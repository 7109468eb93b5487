// The package's README offers this path, but its types leave it out.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
