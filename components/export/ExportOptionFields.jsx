import { ChoiceField } from './ChoiceField';
import { FormatPicker } from './FormatPicker';
import { ListGroup } from '../ListGroup';
import { SwitchRow } from '../SwitchRow';

const CANVAS_LAYOUTS = [
  { value: 'fit', label: 'One page', description: 'A single page, fitted to everything on the canvas.' },
  { value: 'a4', label: 'A4', description: 'Tiled on A4 sheets for printing. Empty areas are skipped.' },
  {
    value: 'letter',
    label: 'Letter',
    description: 'Tiled on Letter sheets for printing. Empty areas are skipped.',
  },
];
const SOURCE_PAGES = [
  { value: 'none', label: 'None', description: 'Only your note pages.' },
  { value: 'marked', label: 'Marked', description: 'Adds the pages that you highlighted or linked to.' },
  { value: 'all', label: 'All', description: 'Adds every page, with your highlights and links.' },
];

/**
 * The controls for `options` (see `ExportOptions`) that apply to `contents`: `{hasCanvas, hasSources, hasLinks,
 * hasAmbiguousBackLinks, hasTestResults, optionalItemTypes}`. `onChange` receives the new options.
 */
export function ExportOptionFields({ contents, options, onChange }) {
  const isPdf = options.format === 'pdf';
  const bindOption = (name) => ({
    value: options[name],
    onChange: (value) => onChange({ ...options, [name]: value }),
  });

  function setIsTypeIncluded(type, isIncluded) {
    const otherTypes = options.optionalTypes.filter((otherType) => otherType !== type);
    onChange({ ...options, optionalTypes: isIncluded ? [...otherTypes, type] : otherTypes });
  }

  const switches = [
    isPdf &&
      contents.hasLinks && {
        title: 'Show links',
        detail: 'They work in the PDF even when hidden',
        ...bindOption('showsLinkAreas'),
      },
    isPdf &&
      contents.hasAmbiguousBackLinks && {
        title: 'Exact Back links',
        detail: 'Repeats a frame for each way to reach it',
        ...bindOption('hasExactBackLinks'),
      },
    contents.hasTestResults && { title: 'Test results', ...bindOption('includesTestResults') },
    ...contents.optionalItemTypes.map(({ type, exportOptionLabel }) => ({
      title: exportOptionLabel,
      value: options.optionalTypes.includes(type),
      onChange: (isIncluded) => setIsTypeIncluded(type, isIncluded),
    })),
  ].filter(Boolean);

  return (
    <>
      <FormatPicker {...bindOption('format')} />
      {isPdf && contents.hasCanvas && (
        <ChoiceField label="Canvas layout" options={CANVAS_LAYOUTS} {...bindOption('canvasLayout')} />
      )}
      {isPdf && contents.hasSources && (
        <ChoiceField label="Pages from your PDFs" options={SOURCE_PAGES} {...bindOption('sourcePages')} />
      )}
      {switches.length > 0 && (
        <ListGroup>
          {switches.map((switchProps) => (
            <SwitchRow key={switchProps.title} {...switchProps} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
