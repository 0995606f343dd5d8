// The production content asset. `npm run content` generates its files.
import type { ContentAsset } from '../src/quran/contentOpener';

export const CONTENT_ASSET: ContentAsset = {
  assetId: require('./generated/content.db'),
  notesAssetId: require('./generated/notes.db'),
  version: require('./generated/version.json'),
};
