import {t} from '../languages/i18n';

/**
 * Adds a placeholder to `records` for each client or property that is
 * referenced but could not be read, so that its jobs stay usable. A
 * placeholder is stored only once the user edits it.
 */
export function addPlaceholderRecords({jobs, properties, clients}) {
  for (const {propertyId, clientId} of Object.values(jobs)) {
    properties[propertyId] ??= {
      id: propertyId,
      clientId,
      label: t('storage.unreadableProperty'),
      addressText: null,
      roomLayout: [],
    };
  }
  for (const {clientId} of Object.values(properties)) {
    clients[clientId] ??= {
      id: clientId,
      name: t('storage.unreadableClient'),
      email: null,
      phone: null,
      createdAt: new Date(0).toISOString(),
    };
  }
}
