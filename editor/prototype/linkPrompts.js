import { LinkTargetSheet } from './LinkTargetSheet';
import { planTargetFrame } from '../../model/prototype/frameChanges';
import { createHotspot } from '../../model/prototype/hotspots';
import { getNextOrder } from '../../model/records/ordering';

/** Commits `buildHotspot({targetFrameId, transition})`, with the new frame that `choice` asks for, as one undo step. */
async function commitLink(session, sourceFrame, choice, buildHotspot) {
  const plan = choice.newFrame && planTargetFrame(session, sourceFrame, choice.newFrame);
  if (plan) await session.loadInk(plan.frameId);
  const hotspot = buildHotspot({
    targetFrameId: plan?.frameId ?? choice.targetFrameId,
    transition: choice.transition,
  });
  session.commitChange({ upserts: [...(plan?.change.upserts ?? []), hotspot] });
}

/** Asks for a target, and adds a topmost hotspot with `bounds` to `frame`. */
export async function promptNewLink({ session, overlays }, frame, bounds) {
  const choice = await overlays.showOverlay(LinkTargetSheet, {
    session,
    sourceFrame: frame,
    initialTransition: 'instant',
  });
  // Sync may have deleted the frame while the sheet was open.
  if (!choice || !session.getRecord(frame.id)) return;
  const order = getNextOrder(await session.loadItems(frame.id));
  await commitLink(session, frame, choice, (link) => createHotspot({ frame, bounds, order, ...link }));
}

/** Lets the user change the target and transition of `hotspot`. The ink of its frame must be loaded. */
export async function promptLinkChange({ session, overlays }, hotspot) {
  const sourceFrame = session.getRecord(hotspot.frameId);
  const choice = await overlays.showOverlay(LinkTargetSheet, {
    session,
    sourceFrame,
    targetFrameId: hotspot.targetFrameId,
    initialTransition: hotspot.transition,
    onTransitionChange: (transition) => session.updateRecord(hotspot.id, { transition }),
  });
  const currentHotspot = session.getRecord(hotspot.id);
  if (!choice || !currentHotspot || choice.targetFrameId === currentHotspot.targetFrameId) return;
  await commitLink(session, sourceFrame, choice, (link) => ({ ...currentHotspot, ...link }));
}
