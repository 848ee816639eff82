import { Linking } from 'react-native';

export function createSystemLinks() {
  return {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
