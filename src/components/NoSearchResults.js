import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {ScreenScrollView} from './ScreenScrollView';

/** Replaces a list that a search has emptied. `message` says what can be searched. */
export function NoSearchResults({message, children}) {
  const {t} = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SearchX}
        tone="info"
        title={t('common.noSearchResults')}
        message={message}>
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
}
