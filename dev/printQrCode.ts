import { lanNetworkSync } from 'lan-network';
import { renderANSI } from 'uqr';

// `npm run dev` starts Expo headless, because otherwise it downloads React Native DevTools. A
// headless Expo prints no QR code, so this script does.

const port = process.env.RCT_METRO_PORT ?? '8081';
const { address } = lanNetworkSync({ noDhcp: true, noProbe: true });
const phoneUrl = `exp://${address}:${port}`;

console.log(renderANSI(phoneUrl));
console.log(`Phone (Expo Go): ${phoneUrl}`);
console.log(`Browser preview: http://localhost:${port}\n`);
