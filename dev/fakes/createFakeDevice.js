export function createFakeDevice() {
  let locale = 'en-US';
  let textScale = 1;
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
    getTextScale: () => textScale,
    setTextScale(multiplier) {
      textScale = multiplier;
    },
    isKeptAwake: () => isKeptAwake,
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
