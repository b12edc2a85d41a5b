import { CloudButton } from '../../components/cloud/CloudButton';
import { CloudStatus } from '../../components/cloud/CloudStatus';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { ImagePreview } from '../../components/cloud/ImagePreview';
import { Sheet } from '../../components/Sheet';

const IMAGE_HEIGHT = 140;

/** Offers to convert the handwriting in `image`, and closes with its LaTeX. */
export function ConvertInkSheet({ image, onClose }) {
  const action = useCloudAction('latexFromInk', ({ latex }) => onClose(latex));
  return (
    <Sheet
      title="Handwriting to LaTeX"
      subtitle="You can check and edit the formula before it goes on the page."
      endKey={action.status !== 'idle' && action.status}
      action={
        <CloudButton
          feature="latexFromInk"
          label="Convert"
          isBusy={action.isBusy}
          onPress={action.status === 'failed' ? action.retry : () => action.run({ image })}
        />
      }
    >
      <ImagePreview image={image} label="Your handwriting" height={IMAGE_HEIGHT} />
      <CloudStatus action={action} />
    </Sheet>
  );
}
