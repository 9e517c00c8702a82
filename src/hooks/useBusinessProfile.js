import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {createDefaultBusinessProfile} from '../domain/businessProfile';
import {selectBusinessProfile} from '../store/selectors';
import {useServices} from './useServices';

/** Returns the saved business profile, or the defaults for the phone's region. */
export function useBusinessProfile() {
  const {device} = useServices();
  const savedProfile = useSelector(selectBusinessProfile);
  return useMemo(
    () => savedProfile ?? createDefaultBusinessProfile(device.getLocale()),
    [savedProfile, device],
  );
}
