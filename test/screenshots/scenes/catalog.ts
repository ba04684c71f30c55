import type { Scene } from '../scene';

export const catalogScenes: Scene[] = [];
