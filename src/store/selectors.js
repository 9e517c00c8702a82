export const selectBusinessProfile = state => state.businessProfile;
export const selectEntitlement = state => state.entitlement;
export const selectAppSettings = state => state.appSettings;
export const selectBillingStatus = state => state.billingStatus;
export const selectStorageStatus = state => state.storageStatus;

export const selectJob = (state, jobId) => state.jobs[jobId];
export const selectClient = (state, clientId) => state.clients[clientId];
export const selectProperty = (state, propertyId) =>
  state.properties[propertyId];
export const selectAnnotation = (state, photoUri) =>
  state.annotations[photoUri];

/** Jobs from an imported backup may share a photo; its marks belong to one of them. */
export function selectJobAnnotation(state, jobId, photoUri) {
  const annotation = selectAnnotation(state, photoUri);
  return annotation?.jobId === jobId ? annotation : undefined;
}
