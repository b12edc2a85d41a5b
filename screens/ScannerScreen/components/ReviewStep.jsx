import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';

import { PageThumbnail } from './PageThumbnail';
import { ScannerLayout } from './ScannerLayout';
import { ToolButton, ToolRow } from './ToolRow';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

function PageStrip({ scanner }) {
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
      {scanner.pages.map((page, index) => (
        <PageThumbnail
          key={page.id}
          page={page}
          pageNumber={index + 1}
          label={`Show ${scanner.noun} ${index + 1}`}
          isSelected={page.id === scanner.step.pageId}
          onPress={() => scanner.showReview(page.id)}
        />
      ))}
    </ScrollView>
  );
}

/** Shows each corrected page as it will be saved. */
export function ReviewStep({ scanner }) {
  const { pages, noun, step } = scanner;
  const pageIndex = pages.findIndex(({ id }) => id === step.pageId);
  const page = pages[pageIndex];
  const updatePage = (fields) => scanner.acceptPage({ ...page, ...fields });

  const controls = (
    <>
      {pages.length > 1 && <PageStrip scanner={scanner} />}
      <ToolRow>
        <ToolButton icon="camera-retake-outline" label="Retake" onPress={() => scanner.showCamera(page.id)} />
        <ToolButton icon="crop" label="Corners" onPress={() => scanner.showCrop(page)} />
        <ToolButton
          icon="rotate-right"
          label="Rotate"
          onPress={() => updatePage({ quarterTurnCount: (page.quarterTurnCount + 1) % 4 })}
        />
        <ToolButton
          icon={page.isWhitened ? 'creation' : 'creation-outline'}
          label="Whiten"
          isOn={page.isWhitened}
          onPress={() => updatePage({ isWhitened: !page.isWhitened })}
        />
        <ToolButton icon="delete-outline" label="Remove" onPress={() => scanner.removePage(page)} />
      </ToolRow>
      <ButtonRow>
        <Button variant="secondary" icon="plus" label={`Add ${noun}`} onPress={scanner.showCamera} />
        <Button label={`Save ${formatCount(pages.length, noun)}`} onPress={scanner.savePages} />
      </ButtonRow>
    </>
  );

  return (
    <ScannerLayout
      isExit
      scanner={scanner}
      title="Review"
      subtitle={`${pageIndex + 1} of ${pages.length}`}
      controls={controls}
    >
      <Image
        accessible
        accessibilityLabel={`Scanned ${noun} ${pageIndex + 1}`}
        source={{ uri: page.output.uri }}
        contentFit="contain"
        cachePolicy="none"
        style={styles.page}
      />
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: SPACING.xl, marginTop: SPACING.sm },
  strip: { flexGrow: 0 },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
