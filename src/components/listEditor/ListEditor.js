import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../ActionPanel';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {EmptyState} from '../EmptyState';
import {SectionHeader} from '../SectionHeader';
import {ReorderScrollView} from '../reorder/ReorderScrollView';
import {showErrorToast} from '../toast';
import {insertItem, moveItem} from '../../utils/collections';
import {ListEditorRows} from './ListEditorRows';
import {NewItemField} from './NewItemField';

const getIdentity = value => value;

/**
 * The body of a screen that edits an ordered list and saves each change at once.
 * Items are strings unless `getItemText` and `createItem` convert them.
 * @param {(items: any[]) => Promise} props.onChange Saves the list; rejects when it is invalid.
 * @param {(index: number) => void} props.onPressItem
 * @param {(item: any) => string} [props.getItemDetail] Given for items that open a screen.
 * @param props.emptyState Props of `EmptyState`.
 */
export function ListEditor({
  title,
  addLabel,
  getRemovedMessage,
  emptyState,
  items,
  getItemText = getIdentity,
  createItem = getIdentity,
  getItemDetail,
  onPressItem,
  onChange,
}) {
  const {t} = useTranslation();
  // The latest consecutive removals, as `{index, item}`. Undo restores them all.
  const [removals, setRemovals] = useState([]);

  function saveItems(changedItems) {
    setRemovals([]);
    onChange(changedItems).catch(showErrorToast);
  }

  function addItem(text) {
    setRemovals([]);
    return onChange([...items, createItem(text)]);
  }

  function removeItem(index) {
    saveItems(items.filter((_, itemIndex) => itemIndex !== index));
    setRemovals([...removals, {index, item: items[index]}]);
  }

  function undoRemovals() {
    saveItems(
      removals.reduceRight(
        (restored, {index, item}) => insertItem(restored, index, item),
        items,
      ),
    );
  }

  return (
    <>
      <ReorderScrollView>
        {items.length === 0 ? (
          <EmptyState {...emptyState} />
        ) : (
          <>
            <AppText variant="detail" color="textMuted">
              {t('listEditor.hint')}
            </AppText>
            <SectionHeader title={title} />
            <ListEditorRows
              texts={items.map(getItemText)}
              details={getItemDetail && items.map(getItemDetail)}
              onPress={onPressItem}
              onRemove={removeItem}
              onMove={(fromIndex, toIndex) =>
                saveItems(moveItem(items, fromIndex, toIndex))
              }
            />
          </>
        )}
      </ReorderScrollView>
      <ActionPanel>
        {removals.length > 0 && (
          <Banner
            tone="neutral"
            icon={Trash}
            message={getRemovedMessage(removals.length)}
            action={{label: t('common.undo'), onPress: undoRemovals}}
            onDismiss={() => setRemovals([])}
          />
        )}
        <NewItemField label={addLabel} onAdd={addItem} />
      </ActionPanel>
    </>
  );
}
