import * as v from 'valibot';

import {createDefaultBusinessProfile} from '../domain/businessProfile';
import {parseInput} from '../domain/fieldSchemas';
import {MAX_LOGO_BYTES} from '../domain/limits';
import {businessProfileSchema} from '../domain/schemas';
import {t} from '../languages/i18n';
import {selectBusinessProfile} from '../store/selectors';
import {UserError} from '../utils/UserError';
import {commitChanges} from './commitChanges';
import {resizeIfReadable} from './resizeIfReadable';

/** PNG keeps transparency. 600 px prints a 50 mm logo at 300 dpi. */
const STORED_LOGO = {maxEdge: 600, quality: 100, format: 'png'};

async function resizeLogo(imageProcessor, {path, size}) {
  if (size > MAX_LOGO_BYTES) {
    throw new UserError(
      `Logo has ${size} bytes; the limit is ${MAX_LOGO_BYTES}`,
      {userMessage: t('businessProfile.logo.tooLarge')},
    );
  }
  const image = await resizeIfReadable(imageProcessor, {
    sourcePath: path,
    ...STORED_LOGO,
  });
  if (!image) {
    throw new UserError(`Cannot decode logo ${path}`, {
      userMessage: t('businessProfile.logo.unreadable'),
    });
  }
  return image;
}

/**
 * Checks and downscales a picked image, and removes the picker's copy.
 * @param {{path: string, size: number}} photo
 * @returns {Promise<string>} The path of a PNG in the cache, for `saveBusinessProfile`.
 */
export const prepareLogo =
  photo =>
  async (dispatch, getState, {services}) => {
    try {
      return (await resizeLogo(services.imageProcessor, photo)).path;
    } finally {
      await services.fileSystem.remove(photo.path);
    }
  };

/**
 * Merges `fields` into the profile, or into the region's defaults on the first save.
 * @param {?string} [input.logoPath] A result of `prepareLogo`; null removes the logo and undefined keeps it.
 */
export const saveBusinessProfile =
  ({logoPath, ...fields}) =>
  async (dispatch, getState, {services, files}) => {
    const previousProfile =
      selectBusinessProfile(getState()) ??
      createDefaultBusinessProfile(services.device.getLocale());
    const schema = v.pick(businessProfileSchema, Object.keys(fields));
    const businessProfile = {...previousProfile, ...parseInput(schema, fields)};
    if (logoPath !== undefined) {
      businessProfile.logoUri =
        logoPath && (await files.addFile(logoPath, 'png'));
    }
    await dispatch(commitChanges({businessProfile}));
  };
