import {t} from '../../languages/i18n';

const RECENT_CLIENT_COUNT = 5;

/**
 * Returns `GroupedList` groups: the clients visited last, then the others in their given order.
 * @param {Map<string, object>} latestJobs See `selectLatestJobByClient`.
 */
export function groupRecentClients(clients, latestJobs) {
  const recentClients = Array.from(latestJobs.keys())
    .slice(0, RECENT_CLIENT_COUNT)
    .map(clientId => clients.find(client => client.id === clientId))
    .filter(Boolean);
  const hasRecentClients = recentClients.length > 0;
  return [
    {title: t('newJob.client.recent'), items: recentClients},
    {
      title: t(`newJob.client.${hasRecentClients ? 'others' : 'all'}`),
      items: clients.filter(client => !recentClients.includes(client)),
    },
  ].filter(group => group.items.length > 0);
}
