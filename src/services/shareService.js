import {Platform} from 'react-native';
import Share from 'react-native-share';
import {convertPathToUri, getBaseName, removeExtension} from './paths';

const NO_MAIL_ACCOUNT_CODE = 'com.rnshare';

const getOutcome = ({success}) => (success ? 'completed' : 'cancelled');

const getShareOptions = ({path, mimeType, recipient, subject, message}) => ({
  url: convertPathToUri(path),
  type: mimeType,
  ...(recipient && {email: recipient}),
  ...(subject && {subject}),
  ...(message && {message}),
});

async function shareFile(request) {
  const options = {...getShareOptions(request), failOnCancel: false};
  return getOutcome(await Share.open(options));
}

/** Depends on the react-native-share patch, which reports the mail's result. */
async function openIosComposer(request) {
  try {
    const result = await Share.shareSingle({
      ...getShareOptions(request),
      social: Share.Social.EMAIL,
      // The native promise never settles without `message`.
      message: request.message ?? '',
      // The library appends the extension; its default name is percent-encoded.
      filename: removeExtension(getBaseName(request.path)),
    });
    return getOutcome(result);
  } catch (error) {
    if (error.code === NO_MAIL_ACCOUNT_CODE) {
      return 'unavailable';
    }
    throw error;
  }
}

export const shareService = {
  // On Android `shareSingle` targets only Gmail and resolves at its launch.
  composeMail: request =>
    Platform.OS === 'ios' ? openIosComposer(request) : shareFile(request),
  shareFile,
};
