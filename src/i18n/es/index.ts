import catalog from './catalog.json';
import common from './common.json';
import fitment from './fitment.json';
import knowledge from './knowledge.json';
import labels from './labels.json';
import order from './order.json';
import scanner from './scanner.json';
import settings from './settings.json';

export const es = {
  catalog,
  common,
  fitment,
  knowledge,
  labels,
  order,
  scanner,
  settings,
};
