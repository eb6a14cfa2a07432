import type { Feature } from '../feature.ts';
import { account } from './account/index.ts';
import { chat } from './chat/index.ts';
import { createMediaFeature } from './media/index.ts';
import { regions } from './regions/index.ts';
import { createSystemFeature } from './system/index.ts';

const product: Feature[] = [account, regions, chat];
const described: Feature[] = [...product, createMediaFeature(product)];

export const features: Feature[] = [...described, createSystemFeature(described)];
