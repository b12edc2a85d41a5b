import { useState } from 'react';

import { CritiqueStatus } from './CritiqueStatus';
import { getScopeLabels } from './scopeLabels';
import { SurfacePickerSheet } from './SurfacePickerSheet';
import { CloudButton } from '../../components/cloud/CloudButton';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { LIMITS } from '../../functions/contract/payloads';
import { prepareCritique } from '../../services/mentor/prepareCritique';
import { saveCritique } from '../../services/mentor/saveNotes';

function listScopeOptions(surfaces, chosenCount) {
  const labels = getScopeLabels(surfaces[0]);
  return [
    { value: 'current', label: labels.current },
    (surfaces.length > 1 || surfaces[0].isUnbounded) && {
      value: 'all',
      label: labels.getAllLabel(surfaces.length),
    },
    surfaces.length > 1 && { value: 'chosen', label: chosenCount > 0 ? `${chosenCount} chosen` : 'Choose…' },
  ].filter(Boolean);
}

/** Below `children`, chooses among the notebook's `surfaces`, sends them to the mentor and saves its questions. */
export function CritiqueSheet({ title, editor, surfaces, hasNotes, children }) {
  const { session, services, adapters, overlays } = editor;
  const [{ isUnbounded }] = surfaces;
  const labels = getScopeLabels(surfaces[0]);
  const [scope, setScope] = useState(isUnbounded ? 'all' : 'current');
  const [chosenIds, setChosenIds] = useState([]);
  const action = useCloudAction('critique', (reply) =>
    saveCritique({ store: services.store, session, clock: adapters.clock }, reply),
  );

  async function chooseSurfaces() {
    const ids = await overlays.showOverlay(SurfacePickerSheet, { surfaces, initialIds: chosenIds });
    if (!ids) return;
    setChosenIds(ids);
    setScope('chosen');
  }

  function changeScope(nextScope) {
    if (action.isBusy) return;
    action.cancel();
    if (nextScope === 'chosen' || (nextScope === 'all' && surfaces.length > LIMITS.surfaceCount))
      chooseSurfaces();
    else setScope(nextScope);
  }

  function startCritique() {
    const ids = scope === 'chosen' ? chosenIds : [editor.getSurface()?.id];
    const request = {
      surfaces: surfaces.filter(({ id }) => scope === 'all' || ids.includes(id)),
      visibleBounds: isUnbounded && scope === 'current' ? editor.view.getVisibleBounds() : undefined,
    };
    action.run((progress) => prepareCritique(services, session.notebookId, { ...request, ...progress }));
  }

  const scopeOptions = listScopeOptions(surfaces, chosenIds.length);
  return (
    <Sheet
      title={title}
      isContentDraggable={false}
      endKey={action.status !== 'idle' && action.status}
      action={
        <CloudButton
          feature="critique"
          label={hasNotes ? 'Critique again' : labels.action}
          disabled={action.isBusy}
          onPress={startCritique}
        />
      }
    >
      {children}
      {scopeOptions.length > 1 && (
        <SegmentedControl options={scopeOptions} value={scope} onChange={changeScope} />
      )}
      <CritiqueStatus
        action={action}
        labels={labels}
        onChoose={isUnbounded ? undefined : () => changeScope('chosen')}
      />
    </Sheet>
  );
}
