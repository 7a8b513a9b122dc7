// Globals that Hermes lacks. A phone entry imports this file before any other,
// because cborg constructs a TextDecoder when it is imported.
import '@bacons/text-decoder/install';
import 'react-native-get-random-values';
