/** A notice from react-native-web that has no counterpart on a phone. */
const NATIVE_DRIVER_NOTICE = /`useNativeDriver` is not supported/;
/** The browser can request a shot just as its resized file replaces it. */
const RESIZED_SHOT_NOTICE = /status of 404 .*\.full\.jpg\)$/;

/**
 * Returns an array that collects each console error or warning, uncaught
 * error, and request to an origin other than `origin`, unless a pattern of
 * `allowedProblems` matches it.
 */
export function watchForProblems(page, {origin, allowedProblems}) {
  const problems = [];
  const ignoredPatterns = [
    NATIVE_DRIVER_NOTICE,
    RESIZED_SHOT_NOTICE,
    ...allowedProblems,
  ];

  function addProblem(description) {
    if (!ignoredPatterns.some(pattern => pattern.test(description))) {
      problems.push(description);
    }
  }

  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      const {url} = message.location();
      addProblem(`console.${message.type()}: ${message.text()} (${url})`);
    }
  });
  page.on('pageerror', error =>
    addProblem(`Uncaught: ${error.stack || error.message}`),
  );
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      addProblem(`Request to another origin: ${url}`);
    }
  });
  return problems;
}
