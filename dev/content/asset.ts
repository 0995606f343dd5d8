// The dev content asset, which includes the test reciters. `npm run content:dev` generates its files.
import type { ContentAsset } from '../../src/quran/contentOpener';

export const DEV_CONTENT_ASSET: ContentAsset = {
  assetId: require('./generated/content.db'),
  notesAssetId: require('./generated/notes.db'),
  version: require('./generated/version.json'),
};
