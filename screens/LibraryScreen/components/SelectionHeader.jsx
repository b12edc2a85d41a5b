import { Button } from '../../../components/Button';
import { LargeHeader } from '../../../components/LargeHeader';

export function SelectionHeader({ selection, listedNotebooks }) {
  const selectedCount = selection.notebooks.length;
  const areAllSelected = selectedCount > 0 && selectedCount === listedNotebooks.length;
  return (
    <LargeHeader title={`${selectedCount} selected`}>
      <Button
        isCompact
        variant="secondary"
        label={areAllSelected ? 'None' : 'All'}
        aria-label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => selection.startSelection(areAllSelected ? [] : listedNotebooks)}
      />
      <Button isCompact label="Done" onPress={selection.endSelection} />
    </LargeHeader>
  );
}
