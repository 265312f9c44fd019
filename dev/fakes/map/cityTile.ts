/**
 * The geometry of the schematic city, in meters: one tile of blocks that
 * repeats in every direction. Each block has a street centerline along its top
 * and its left edge.
 */

type Rectangle = [x: number, y: number, width: number, height: number];

interface BlockLayout {
  buildings?: Rectangle[];
  alleys?: Rectangle[];
  parks?: Rectangle[];
  ponds?: Rectangle[];
}

export const BLOCK_SIZE = {width: 116, height: 80};
const BLOCK_LAND: Rectangle = [5, 6, 106, 68];

const WAREHOUSE: BlockLayout = {
  buildings: [
    [14, 33, 46, 35],
    [50, 48, 38, 20],
    [12, 10, 34, 10],
    [52, 10, 52, 10],
  ],
  alleys: [
    [4, 24, 108, 4],
    [68, 26, 4, 18],
    [68, 40, 44, 4],
  ],
};
const SHOPS: BlockLayout = {
  buildings: [
    [11, 12, 21, 23],
    [36, 12, 25, 18],
    [65, 12, 17, 23],
    [86, 12, 19, 20],
    [11, 47, 40, 21],
    [56, 50, 22, 18],
    [82, 47, 23, 21],
  ],
  alleys: [[4, 39, 108, 4]],
};
const OFFICES: BlockLayout = {
  buildings: [
    [11, 12, 38, 24],
    [11, 42, 38, 26],
    [64, 12, 41, 16],
    [87, 20, 18, 26],
    [64, 52, 41, 16],
  ],
  alleys: [[55, 5, 4, 70]],
};
const COURTYARD: BlockLayout = {
  buildings: [
    [12, 12, 92, 16],
    [12, 20, 18, 48],
    [86, 20, 18, 48],
  ],
  parks: [[36, 34, 44, 34]],
};
const PARK: BlockLayout = {parks: [[7, 8, 102, 64]], ponds: [[56, 24, 36, 24]]};

const BLOCK_ROWS = [
  [WAREHOUSE, PARK, SHOPS, OFFICES],
  [SHOPS, OFFICES, COURTYARD, PARK],
  [COURTYARD, SHOPS, WAREHOUSE, OFFICES],
  [OFFICES, WAREHOUSE, OFFICES, SHOPS],
  [SHOPS, OFFICES, SHOPS, COURTYARD],
];

export const TILE_SIZE = {
  width: BLOCK_SIZE.width * 4,
  height: BLOCK_SIZE.height * BLOCK_ROWS.length,
};

/** Where an address lies in the tile: at the street front of the first warehouse. */
export const ADDRESS_POSITION = {x: 46, y: 68};

function traceRectangle(
  [x, y, width, height]: Rectangle,
  cornerRadius: number,
): string {
  const innerWidth = width - 2 * cornerRadius;
  const innerHeight = height - 2 * cornerRadius;
  const traceCorner = (xSign: number, ySign: number): string =>
    `a${cornerRadius} ${cornerRadius} 0 0 1 ${xSign * cornerRadius} ${ySign * cornerRadius}`;
  return [
    `M${x + cornerRadius} ${y}`,
    `h${innerWidth}${traceCorner(1, 1)}`,
    `v${innerHeight}${traceCorner(-1, 1)}`,
    `h${-innerWidth}${traceCorner(-1, -1)}`,
    `v${-innerHeight}${traceCorner(1, -1)}z`,
  ].join('');
}

function traceLayer(
  selectRectangles: (block: BlockLayout) => Rectangle[] | undefined,
  cornerRadius: number,
): string {
  return BLOCK_ROWS.flatMap((blocks, rowIndex) =>
    blocks.flatMap((block, columnIndex) =>
      (selectRectangles(block) ?? []).map(([x, y, width, height]) =>
        traceRectangle(
          [
            x + columnIndex * BLOCK_SIZE.width,
            y + rowIndex * BLOCK_SIZE.height,
            width,
            height,
          ],
          cornerRadius,
        ),
      ),
    ),
  ).join('');
}

const TREE_DIAMETER = 7;
const AREA_PER_TREE = 110;

/** Scatters trees with a low-discrepancy sequence, which looks random and never changes. */
function scatterTrees([x, y, width, height]: Rectangle): Rectangle[] {
  return Array.from({length: (width * height) / AREA_PER_TREE}, (_, index) => [
    Math.round(x + ((index * 0.7549) % 1) * (width - TREE_DIAMETER)),
    Math.round(y + ((index * 0.5698) % 1) * (height - TREE_DIAMETER)),
    TREE_DIAMETER,
    TREE_DIAMETER,
  ]);
}

function createRoofVents([x, y, width, height]: Rectangle): Rectangle[] {
  return [
    [x + width / 4, y + height / 3, 3, 2],
    [x + width / 2, y + height / 2, 4, 3],
  ];
}

/** SVG path data for each layer of the tile. */
export const TILE_PATHS = {
  land: traceLayer(() => [BLOCK_LAND], 1.5),
  alleys: traceLayer(block => block.alleys, 0),
  parks: traceLayer(block => block.parks, 3),
  trees: traceLayer(
    block => block.parks?.flatMap(scatterTrees),
    TREE_DIAMETER / 2,
  ),
  ponds: traceLayer(block => block.ponds, 12),
  buildings: traceLayer(block => block.buildings, 0.8),
  roofVents: traceLayer(block => block.buildings?.flatMap(createRoofVents), 0),
};
