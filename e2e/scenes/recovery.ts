import type { Scene } from '../gallery/scene';

export const scenes: Scene[] = [{ name: 'database', options: { databaseFault: 'unavailable' } }];
