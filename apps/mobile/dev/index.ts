import { Platform } from 'react-native';

import { startInBrowser } from '@/dev/browser/startInBrowser';
import { startOnPhone } from '@/dev/startOnPhone';

if (Platform.OS === 'web') {
    startInBrowser();
} else {
    startOnPhone();
}
