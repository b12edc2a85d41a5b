import { defineItemType, LAYERS } from './defineItemType';
import { boundsSchema, mediaFileSchema } from '../records/fieldSchemas';

export const imageItemType = defineItemType({
  type: 'imageItem',
  label: 'Image',
  parentField: 'parentId',
  mediaFields: ['imageUri'],
  fields: { bounds: boundsSchema, imageUri: mediaFileSchema },
  getLayer: () => LAYERS.image,
  getDrawCommands: ({ imageUri, bounds }) => [{ kind: 'image', fileName: imageUri, bounds }],
});
