// Builds the production content asset: `npm run content`.
import { buildAsset } from './buildAsset';

void buildAsset({ scriptDirectory: __dirname });
