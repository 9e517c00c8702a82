export const SAMPLE_LOGO_URL = '/samples/logo';

export const getSamplePhotoUrl = ({sceneName, isClean, orientation}) =>
  `/samples/${sceneName}/${isClean ? 'clean' : 'untidy'}/${orientation}`;
