import {ListRow} from '../../components/ListRow';
import {OptionCard} from '../../components/OptionCard';

/** A row that advances to the next step. After Back, the chosen one is marked. */
export function ChoiceRow({isSelected, ...rowProps}) {
  return isSelected ? (
    <OptionCard isSelected {...rowProps} />
  ) : (
    <ListRow {...rowProps} />
  );
}
