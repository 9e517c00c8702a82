export function createFakeDevice() {
  let locale = 'en-US';
  let isKeptAwake = false;
  let isSplashScreenVisible = true;

  return {
    getLocale: () => locale,
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    async hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setLocale(languageTag) {
      locale = languageTag;
    },
    isKeptAwake: () => isKeptAwake,
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
