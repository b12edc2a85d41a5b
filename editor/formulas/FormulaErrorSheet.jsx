import { describeFormulaError } from './describeFormulaError';
import { TypesetFormula } from './TypesetFormula';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

/** Says why `latex` has no graph or study. Closes with true if the user wants to edit it. */
export function FormulaErrorSheet({ title, latex, failure, onClose }) {
  return (
    <Sheet title={title}>
      <TypesetFormula source={latex} />
      <Banner {...describeFormulaError(failure)} />
      <Button icon="pencil-outline" label="Edit formula" onPress={() => onClose(true)} />
    </Sheet>
  );
}
