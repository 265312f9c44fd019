import {install} from 'react-native-quick-crypto';

// Hermes has no global `crypto`, which nanoid reads.
install();
