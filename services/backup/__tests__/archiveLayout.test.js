import { planVolumes, sumSizes, VOLUME_BYTE_COUNT } from '../archiveLayout';

function planVolumeSizes(fileSize) {
  const files = [{ path: 'book.pdf', sourcePath: 'book.pdf', size: fileSize }];
  return planVolumes(files, VOLUME_BYTE_COUNT).map(sumSizes);
}

test('keeps a library under 64 MB in one volume, which can be shared', () => {
  expect(planVolumeSizes(63_000_000)).toEqual([63_000_000]);
});

test('splits a larger library into volumes of at most 16 MB', () => {
  const volumeSizes = planVolumeSizes(65_000_000);

  expect(volumeSizes).toHaveLength(5);
  expect(Math.max(...volumeSizes)).toBeLessThanOrEqual(16_000_000);
});
