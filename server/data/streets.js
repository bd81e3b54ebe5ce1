// Model-written, approximate center lines of the main streets, with house numbers along them.

import { buildColumnPath, buildRowPath } from "./downtownGrid.js";
import { THROUGH_ROADS } from "./throughRoads.js";

// [name, column, start row, end row]
const PARALLEL_STREETS = [
  ["Chino Street", -8, 11, 21],
  ["San Andres Street", -7, 8, 20],
  ["San Pascual Street", -6, 6, 19],
  ["Castillo Street", -4, 0, 24],
  ["Bath Street", -3, 0, 26],
  ["Chapala Street", -1, 0, 26],
  ["Helena Avenue", 0.5, 0, 3],
  ["Anacapa Street", 1, 0, 26],
  ["Gray Avenue", 1.5, 1, 3],
  ["Santa Barbara Street", 2, 1, 24],
  ["Garden Street", 3, 0, 26],
  ["Laguna Street", 4, 3, 22],
  ["Olive Street", 5, 3, 17],
  ["North Salsipuedes Street", 6, 4, 9],
  ["North Calle Cesar Chavez", 6, 0, 4],
  ["South Calle Cesar Chavez", 6, 0, -2],
  ["North Quarantina Street", 7, 0, 9],
  ["North Nopal Street", 8, 0, 10],
  ["North Milpas Street", 9, 0, 12],
  ["South Milpas Street", 9, 0, -4],
  ["North Alisos Street", 10, 0, 9],
  ["North Voluntario Street", 11, 0, 7],
  ["North Soledad Street", 12, 0, 6],
  ["North Salinas Street", 14, 0, 3],
  ["South Salinas Street", 14, 0, -4],
];

// [name, row, blocks west of State Street, blocks east of it]
const CROSS_STREETS = [
  ["Mason Street", 1, 4, 14],
  ["Yanonali Street", 2, 4, 14],
  ["Montecito Street", 3, 5, 14],
  ["Gutierrez Street", 4, 3, 12],
  ["Haley Street", 5, 4, 12],
  ["Cota Street", 6, 4, 12],
  ["Ortega Street", 7, 6, 11],
  ["De la Guerra Street", 8, 5, 11],
  ["Canon Perdido Street", 9, 5, 10],
  ["Carrillo Street", 10, 8, 6],
  ["Figueroa Street", 11, 5, 6],
  ["Anapamu Street", 12, 8, 9],
  ["Victoria Street", 13, 9, 7],
  ["Sola Street", 14, 9, 6],
  ["Micheltorena Street", 15, 11, 6],
  ["Arrellaga Street", 16, 9, 6],
  ["Valerio Street", 17, 11, 5],
  ["Islay Street", 18, 10, 5],
  ["Pedregosa Street", 19, 10, 5],
  ["Mission Street", 20, 10, 4],
  ["Padre Street", 21, 4, 4],
  ["Los Olivos Street", 22, 5, 5],
  ["Pueblo Street", 23, 5, 3],
  ["Junipero Street", 24, 6, 3],
  ["Constance Avenue", 26, 3, 3],
];

/** Each street is `{ name, isMajor, path }`. `path` holds `{ lat, lng, houseNumber? }` in ascending house number. */
export const STREETS = [
  ...THROUGH_ROADS.map((road) => ({ ...road, isMajor: true })),
  ...PARALLEL_STREETS.map(([name, column, startRow, endRow]) => ({
    name,
    isMajor: false,
    path: buildColumnPath(column, startRow, endRow),
  })),
  ...CROSS_STREETS.flatMap(([name, row, westBlockCount, eastBlockCount]) => [
    {
      name: `East ${name}`,
      isMajor: false,
      path: buildRowPath(row, 0, eastBlockCount),
    },
    {
      name: `West ${name}`,
      isMajor: false,
      path: buildRowPath(row, 0, -westBlockCount),
    },
  ]),
];
