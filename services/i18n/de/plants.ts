import type { Translation } from '../translation';

export const plants: Translation['plants'] = {
  choose: 'Pflanze wählen',
  search: 'Pflanzen suchen',
  noMatch: 'Keine Pflanze gefunden.',
  clearSearch: 'Alle Pflanzen zeigen',
  filter: { category: 'Kategorie', sun: 'Licht', nutrientDemand: 'Nährstoffe' },
  trait: {
    any: 'Alle',
    vegetable: 'Gemüse',
    herb: 'Kräuter',
    strawberry: 'Erdbeere',
    flower: 'Blume',
    full: 'Sonne',
    partial: 'Halbschatten',
    shade: 'Schatten',
    low: 'Schwachzehrer',
    medium: 'Mittelzehrer',
    high: 'Starkzehrer',
  },
};
