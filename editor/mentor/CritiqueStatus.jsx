import { Banner } from '../../components/Banner';
import { CloudStatus } from '../../components/cloud/CloudStatus';

/** `CloudStatus` with the mentor's own words for some errors. Without `onChoose`, the scope is the open canvas. */
export function CritiqueStatus({ action, labels, onChoose }) {
  const { code, details } = action.error ?? {};

  if (code === 'scope-empty') {
    return (
      <Banner
        icon="draw"
        color="mentorText"
        title="Nothing to critique yet"
        message={`${labels.emptyAdvice} No credits were used.`}
      />
    );
  }
  if (code === 'no-result') {
    return (
      <Banner
        icon="school-outline"
        color="mentorText"
        title="No new questions"
        message="Ask again when you have done more. No credits were used."
      />
    );
  }
  if (code === 'too-large' && !details?.field) {
    return (
      <Banner
        title="Too much for one critique"
        message={
          onChoose ? `Choose fewer ${labels.noun}s.` : `Zoom in on one part and choose “${labels.current}”.`
        }
        action={onChoose && { label: 'Choose', onPress: onChoose }}
      />
    );
  }
  return <CloudStatus action={action} />;
}
