/** The system browser, and URLs that open the app. */
export function createLinking(Linking) {
  return {
    openUrl: url => Linking.openURL(url),

    getInitialUrl: () => Linking.getInitialURL(),

    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
