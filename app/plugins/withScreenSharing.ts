import { type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const start = 'super.onCreate()';
const option = 'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';

/** Android captures the screen only under a foreground service, which react-native-webrtc leaves off by default. */
const withScreenSharing: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(start)) throw new Error('MainApplication has no place to turn screen sharing on.');
    if (!contents.includes(option)) mod.modResults.contents = contents.replace(start, `${start}\n    ${option}`);
    return mod;
  });

export default withScreenSharing;
