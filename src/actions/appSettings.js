import {commitChanges} from './commitChanges';

export const markOnboardingShown = () =>
  commitChanges({appSettings: {isOnboardingShown: true}});
