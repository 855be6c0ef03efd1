// Stands in for global.css. NativeWind leaves its runtime off under jest, and this switches it on.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(require('../dist/styles.json'));
