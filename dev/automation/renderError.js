/** React logs each error that a boundary catches. */
export const RENDER_ERROR_PROBLEMS = [/<ClientDetailScreen> component/];

/** Opens the screen of a client that does not exist, which throws as it renders. */
export const causeRenderError = ({navigate}) =>
  navigate('ClientDetail', {clientId: 'unknown'});
